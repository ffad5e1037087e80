export const directoryQuery = ({ http }) => ({
  queryKey: ['directory'],
  queryFn: () => http.get('/directory'),
});
