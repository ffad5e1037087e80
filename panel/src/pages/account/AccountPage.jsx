import { App, Button } from 'antd';
import { useSecurity } from '../../api/account.js';
import { AuditList } from '../../components/AuditList.jsx';
import { Brand } from '../../components/Brand.jsx';
import { Loaded } from '../../components/Loaded.jsx';
import { Page, TitledCard } from '../../components/Page.jsx';
import { SignOutButton } from '../../shell/SignOutButton.jsx';
import { Devices } from './Devices.jsx';
import { SignInSettings } from './SignInSettings.jsx';

export function AccountPage({ me }) {
  const actions = (
    <>
      {me.role === 'admin' && <Button href="/panel/">Yönetim paneli</Button>}
      <Button type="primary" href="/app/">
        Turna’yı aç
      </Button>
    </>
  );

  return (
    <App className="min-h-dvh bg-bg">
      <header className="border-b border-border bg-surface">
        <div className="mx-auto flex max-w-[760px] items-center justify-between px-4 py-3">
          <Brand caption="Hesabım" />
          <SignOutButton />
        </div>
      </header>
      <main className="mx-auto max-w-[760px] px-4 py-6">
        <Page
          title={me.displayName}
          hint={`${me.email} · ${me.organisation.name}`}
          actions={actions}
        >
          <Loaded query={useSecurity()}>
            {(security) => (
              <>
                <SignInSettings security={security} />
                <Devices devices={security.devices} />
              </>
            )}
          </Loaded>
          <TitledCard title="Yöneticilerin hesabınızda yaptıkları">
            <AuditList path="/me/history" />
          </TitledCard>
        </Page>
      </main>
    </App>
  );
}
