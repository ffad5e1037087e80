import { innerScreens, stackNameOf, tabs } from './areas';

const innerPaths = Object.fromEntries(innerScreens.map(({ name, path }) => [name, path]));

const stackPaths = Object.fromEntries(
  tabs.map((tab) => [
    stackNameOf(tab),
    { path: tab.path, initialRouteName: tab.name, screens: { [tab.name]: '', ...innerPaths } },
  ]),
);

/** An address for each screen: /app/posta/ileti/<id> in a browser, turna://app/posta/… on a phone. */
export const linking = {
  prefixes: ['turna://'],
  config: {
    path: 'app',
    screens: { SignIn: 'giris', TwoStep: 'dogrulama', Tabs: { screens: stackPaths } },
  },
};

export const pathOfTab = (tab) => `/${linking.config.path}/${tab.path}`;
