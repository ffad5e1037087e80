import { light } from '@turna/common/look/tokens.json';

export const theme = {
  token: {
    // antd also writes text in the primary colour, so it is the darker cyan.
    colorPrimary: light.accentText,
    colorPrimaryBg: light.accentSoft,
    colorLink: light.accentText,
    colorError: light.danger,
    colorSuccess: light.success,
    colorText: light.text,
    colorTextSecondary: light.textMuted,
    colorTextDescription: light.textMuted,
    colorTextPlaceholder: light.textMuted,
    colorBorder: light.border,
    colorBgLayout: light.bg,
    fontFamily: "'Inter Variable', sans-serif",
    borderRadius: 10,
    controlHeight: 40,
  },
  components: {
    Button: {
      colorPrimary: light.accent,
      colorPrimaryHover: light.accentFrom,
      colorPrimaryActive: light.accentTo,
      primaryColor: light.onAccent,
      primaryShadow: 'none',
      defaultHoverColor: light.accentText,
      defaultActiveColor: light.accentText,
      fontWeight: 600,
    },
  },
};
