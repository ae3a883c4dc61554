import { EmptyPanel } from '@ui/EmptyPanel';
import { themedStyles } from '@ui/look';
import { gap } from '@ui/tokens';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Covers an app that was opened before `npm run dev` had published, and restarts it afterwards. */
export function StillPublishing({ serverUrl }: { serverUrl: string }) {
  const styles = useStyles();
  const [waiting, setWaiting] = useState(false);

  useEffect(() => {
    const isPublishing = () =>
      fetch(`${serverUrl}/dev/publishing`).then(
        (reply) => reply.json(),
        () => false,
      );
    void isPublishing().then((publishing) => {
      if (!publishing) return;
      setWaiting(true);
      const timer = setInterval(async () => {
        if (await isPublishing()) return;
        clearInterval(timer);
        location.reload();
      }, 500);
    });
  }, [serverUrl]);

  if (!waiting) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <EmptyPanel
        title="Publishing the guidebook"
        detail="The terminal shows how far it is. The app starts by itself afterwards."
      />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  cover: { padding: gap.l, backgroundColor: colours.ground },
}));
