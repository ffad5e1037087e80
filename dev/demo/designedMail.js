import { stripedPng } from '../harness/png.js';

const COLUMNS = 'Sıra,Palet,Ürün,Renk,Ölçü,Koli,Adet,Net kg,Brüt kg,Hacim,GTİP,Konteyner'.split(
  ',',
);
const PALLETS = [
  '1,P-101,Yer karosu,Antrasit,60×60,32,128,1.024,1.058,1.2 m³,6907.21,MSKU4402817',
  '2,P-102,Duvar karosu,Beyaz,30×60,40,320,912,946,1.1 m³,6907.23,MSKU4402817',
  '3,P-103,Mozaik,Turkuaz,30×30,54,594,648,681,0.9 m³,6907.30,TGHU7719350',
].map((row) => row.split(','));

const cell = (text) =>
  `<td style="border:1px solid black;color:black;padding:6px${text === 'P-102' ? ';background:yellow' : ''}">${text}</td>`;

/** A 900 px table as pasted from a spreadsheet: black on no background, with one yellow cell. */
export const packingList = {
  subject: 'Hamburg yüklemesinin çeki listesi',
  html: `<p>Deniz Bey merhaba,</p>
    <p>Hamburg yüklemesinin çeki listesi aşağıdadır. Sarıyla işaretli palet yeniden tartıldı.</p>
    <table width="900" style="border-collapse:collapse;font-size:14px">
    ${[COLUMNS, ...PALLETS].map((row) => `<tr>${row.map(cell).join('')}</tr>`).join('')}</table>
    <p><img src="cid:desen@mavikil.example" alt="Mozaik deseni" width="240" height="80"></p>`,
  attachments: [
    { filename: 'Desen.png', cid: 'desen@mavikil.example', content: stripedPng(480, 160) },
  ],
};

/** A 600 px campaign with two pictures and three trackers at `site`, and a link that hides where it leads. */
export const fairInvitation = (site) => ({
  subject: 'Lojistik Fuarı’nda erken kayıt başladı',
  headers: { 'List-Unsubscribe': '<https://lojistikfuari.example/ayril>' },
  html: `<style>
      body { background: #eef2f6; font-family: Helvetica, Arial, sans-serif }
      .kapak { background: #12355b url(${site}/zemin.png); color: white; font-size: 24px; padding: 28px 20px }
      .dugme { display: inline-block; padding: 12px 20px; border-radius: 6px; background: #c2410c; color: white; text-decoration: none }
      .onizleme { display: none }
      @media (max-width: 480px) { .sutun { display: block; width: auto !important } }
    </style>
    <p class="onizleme">Yerinizi şimdiden ayırtın.</p>
    <table width="600" align="center" bgcolor="white" cellpadding="20" cellspacing="0">
      <tr><td colspan="2" class="kapak">Erken kayıtta stantlar yüzde 20 indirimli.</td></tr>
      <tr>
        <td class="sutun" width="50%"><img src="${site}/salon.png" alt="Fuar salonu" width="270" height="90"></td>
        <td class="sutun" width="50%">Bu yıl 24 ülkeden 310 katılımcı İstanbul’da buluşuyor.</td>
      </tr>
      <tr><td colspan="2">
        <a class="dugme" href="https://lojistikfuari.example/kayit?salon=3&utm_source=bulten&mc_eid=4821">Kayıt olun</a>
        <p>Program: <a href="https://tikla.postaci.example/c/4821">www.lojistikfuari.example</a></p>
      </td></tr>
    </table>
    <img src="${site}/wf/open?upn=4821"><img src="${site}/a.gif" width="1" height="1">
    <div class="onizleme"><img src="${site}/b.gif"></div>`,
});
