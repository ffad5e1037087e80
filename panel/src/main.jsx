import '@fontsource-variable/inter';
import './styles.css';
import { QueryClientProvider } from '@tanstack/react-query';
import logo from '@turna/common/look/logo.svg';
import { ConfigProvider } from 'antd';
import turkish from 'antd/es/locale/tr_TR';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router';
import { queryClient } from './api/hooks.js';
import { componentIcons } from './icons.jsx';
import { router } from './router.jsx';
import { theme } from './theme.js';

createRoot(document.getElementById('root')).render(
  <QueryClientProvider client={queryClient}>
    <ConfigProvider locale={turkish} theme={theme} {...componentIcons}>
      <link rel="icon" href={logo} />
      <RouterProvider router={router} />
    </ConfigProvider>
  </QueryClientProvider>,
);
