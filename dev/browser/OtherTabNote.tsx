import { EmptyPanel } from '@ui/EmptyPanel';
import { loadTypefaces } from '@ui/typeface';
import { useEffect } from 'react';
import { useWaitsForOtherTab } from './soleTab';

export function OtherTabNote() {
  const waits = useWaitsForOtherTab();
  useEffect(() => {
    if (waits) void loadTypefaces();
  }, [waits]);
  if (!waits) return null;
  return (
    <EmptyPanel
      title="Firnspur is open in another tab"
      detail="Close that tab, and the app starts here."
    />
  );
}
