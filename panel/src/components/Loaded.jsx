import { Button, Skeleton } from 'antd';
import { CloudOff } from 'lucide-react';
import { Outcome } from './Outcome.jsx';

export function LoadFailure({ error, refetch }) {
  return (
    <Outcome icon={CloudOff} title="Yüklenemedi" hint={error.message}>
      <Button onClick={() => refetch()}>Tekrar dene</Button>
    </Outcome>
  );
}

/** Calls `children` with a query's data, and shows the wait or the failure until there is some. */
export function Loaded({ query: { data, error, refetch }, children }) {
  if (data) return children(data);
  return (
    <div className="p-5">
      {error ? <LoadFailure error={error} refetch={refetch} /> : <Skeleton active />}
    </div>
  );
}
