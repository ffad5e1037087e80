import { lazy, Suspense } from 'react';
import { createBrowserRouter, Navigate, Outlet, ScrollRestoration } from 'react-router';
import { CrashPage } from './pages/CrashPage.jsx';
import { NotFoundPage } from './pages/NotFoundPage.jsx';
import { sections } from './shell/sections.js';
import { SignedIn } from './shell/SignedIn.jsx';

// Fetched when drawn, where the router's own `lazy` would fetch a page before the sign-in.
const whenDrawn = (load) => lazy(async () => ({ default: await load() }));

const Shell = whenDrawn(async () => (await import('./shell/Shell.jsx')).Shell);
const ActivatePage = whenDrawn(
  async () => (await import('./pages/activate/ActivatePage.jsx')).ActivatePage,
);
const AccountPage = whenDrawn(
  async () => (await import('./pages/account/AccountPage.jsx')).AccountPage,
);

const routes = [
  { path: '/hesap', element: <SignedIn>{(me) => <AccountPage me={me} />}</SignedIn> },
  { path: '/hesap/etkinlestir', element: <ActivatePage /> },
  {
    element: <SignedIn caption="Yönetim paneli">{(me) => <Shell me={me} />}</SignedIn>,
    children: [
      { index: true, element: <Navigate to={sections[0].path} replace /> },
      ...sections.map(({ path, load }) => ({ path, Component: whenDrawn(load) })),
    ],
  },
  { path: '*', element: <NotFoundPage /> },
];

const root = (
  <Suspense>
    <Outlet />
    <ScrollRestoration />
  </Suspense>
);

export const router = createBrowserRouter(
  [{ element: root, errorElement: <CrashPage />, children: routes }],
  { basename: '/panel' },
);
