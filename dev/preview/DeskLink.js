const STYLE = {
  position: 'fixed',
  top: 0,
  left: '50%',
  transform: 'translateX(-50%)',
  padding: '0 10px',
  borderRadius: '0 0 6px 6px',
  font: '600 10px/14px system-ui',
  color: 'rgb(var(--onStatus))',
  background: 'rgb(var(--warning))',
  textDecoration: 'none',
  whiteSpace: 'nowrap',
};

export const DeskLink = () => (
  <a href={process.env.EXPO_PUBLIC_DESK_URL} target="_blank" rel="noreferrer" style={STYLE}>
    Deneme hesapları ve kodlar
  </a>
);
