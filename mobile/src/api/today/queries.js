export const todayKey = ['today'];

export const todayQuery = ({ http }) => ({ queryKey: todayKey, queryFn: () => http.get('/today') });
