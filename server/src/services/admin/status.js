import { wholeList } from '../../core/paging.js';
import { findLastArrival, inspectJobs, listOutcomes } from '../../repositories/admin/status.js';
import { listOutermostKeys } from '../../repositories/storedFiles.js';
import { newStorageKeys } from '../strayFiles.js';

const QUIET_DAYS = 1;
const LATE_JOB_MS = 5 * 60_000;

const RELAY_CAUSES = {
  EAUTH: 'Posta sunucusu kullanıcı adını ya da şifreyi kabul etmiyor',
  EDNS: 'Posta sunucusunun adı çözülemiyor',
  ETLS: 'Posta sunucusuyla güvenli bağlantı kurulamıyor',
  ETIMEDOUT: 'Posta sunucusu yanıt vermiyor',
};

const STORE_CAUSES = {
  ENOSPC: 'Sunucunun diski dolu; yeni ileti ve dosya alınamaz',
  ENOENT: 'Kayıtlı dosyalardan bazıları depoda bulunamıyor',
};

const MODEL_CAUSES = {
  MODEL_UNREACHABLE: 'Dil modeli sunucusuna ulaşılamıyor',
  MODEL_TIMEOUT: 'Dil modeli zamanında yanıt vermedi',
  MODEL_401: 'Dil modeli sunucusu anahtarı kabul etmiyor',
  MODEL_404: 'Dil modeli sunucusunda bu model yok',
};

const verdict = (state) => (detail, at) => ({ state, detail, at });
const [working, failing, unknown, off] = ['working', 'failing', 'unknown', 'off'].map(verdict);

const checks = {
  mailIn(_context, { lastArrival }) {
    return lastArrival
      ? working('Dışarıdan ileti geliyor', lastArrival)
      : unknown('Son 24 saatte dışarıdan ileti gelmedi. MX kaydını ve posta geçidini denetleyin.');
  },

  async mailOut({ gateways }, { mailOut: last }) {
    try {
      await gateways.relay.verify();
    } catch ({ code }) {
      return failing(RELAY_CAUSES[code] ?? `Posta sunucusuna bağlanılamıyor (${code})`);
    }
    return last?.failure
      ? unknown(`Bağlantı var, ancak son ileti gitmedi: ${last.failure}`, last.at)
      : working('Posta sunucusuna bağlanılıyor');
  },

  async files(context, { organisation, fileKeys }) {
    const { files } = context.gateways;
    const [probe] = await newStorageKeys(context, organisation, 1);
    try {
      await files.put(probe, Buffer.from('probe'));
      await files.remove(probe);
      // Shows a store that was not copied over, or that the servers do not share.
      for (const key of fileKeys) await (await files.read(key)).find(Boolean);
    } catch ({ code }) {
      return failing(
        STORE_CAUSES[code] ?? `Depo kullanılamıyor; yeni ileti ve dosya alınamaz (${code})`,
      );
    }
    return working('Dosyalar yazılıyor ve okunuyor');
  },

  sms({ gateways }, { sms: last }) {
    if (!gateways.sms) return off('SMS geçidi tanımlı değil. Kodlar e-postayla gönderiliyor.');
    if (!last) return unknown('Henüz SMS gönderilmedi');
    if (!last.failure) return working('SMS geçidi son kodu kabul etti', last.at);
    const [, status] = last.failure.split('SMS_');
    return failing(
      status ? `SMS geçidi reddetti (HTTP ${status})` : 'SMS geçidine ulaşılamadı',
      last.at,
    );
  },

  jobs(_context, { jobs: { nextDueAt, failing: tasks } }) {
    if (nextDueAt && Date.now() - nextDueAt > LATE_JOB_MS)
      return failing('Sıradaki iş 5 dakikadan uzun süredir bekliyor', nextDueAt);
    if (tasks)
      return failing(`Hata veren işler var: ${tasks.join(', ')}. Ayrıntı sunucu günlüğünde.`);
    return working('Geciken ya da hata veren iş yok');
  },

  assistant({ gateways }, { assistant: last }) {
    const engine = gateways.modelServer ? 'Dil modeli' : 'Yerleşik motor';
    if (!last) return unknown(`${engine} henüz ileti özetlemedi`);
    if (!last.failure) return working(`${engine} son iletiyi özetledi`, last.at);
    return failing(
      MODEL_CAUSES[last.failure] ?? `${engine} son iletiyi özetleyemedi (${last.failure})`,
      last.at,
    );
  },
};

async function gatherFacts(space) {
  const outcomes = await listOutcomes(space);
  return {
    ...Object.fromEntries(outcomes.map((outcome) => [outcome.service, outcome])),
    organisation: space.organisation,
    lastArrival: await findLastArrival(space, QUIET_DAYS),
    jobs: await inspectJobs(space),
    fileKeys: await listOutermostKeys(space),
  };
}

/** Nothing is called working without evidence: a try made now, or its last real use. */
export async function readStatus(context, actor) {
  const facts = await context.db.readSpace(actor.orgId, gatherFacts);
  const verdicts = Object.entries(checks).map(async ([service, check]) => ({
    service,
    ...(await check(context, facts)),
  }));
  return wholeList(await Promise.all(verdicts));
}
