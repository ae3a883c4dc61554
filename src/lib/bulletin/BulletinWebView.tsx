import type { BulletinViewProps } from '@core/bulletin/bulletinView';
import { linkFate, mayLeaveFor } from '@core/bulletin/linkFate';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WebView } from 'react-native-webview';

/** The library's own list matches only the start of an origin, so `linkFate` decides instead. */
const EVERY_ORIGIN = ['*'];

export function BulletinWebView({ url, onLoaded, onFailed, onLeave }: BulletinViewProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <WebView
      source={{ uri: url }}
      containerStyle={{ marginBottom: bottom }}
      // iOS heeds only the first of these three; on Android the last one applied wins.
      incognito
      cacheEnabled={false}
      cacheMode="LOAD_NO_CACHE"
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={(request) => {
        const fate = linkFate(url, request);
        if (fate === 'leave') onLeave(request.url);
        return fate === 'load';
      }}
      onOpenWindow={({ nativeEvent: { targetUrl } }) => {
        if (mayLeaveFor(targetUrl)) onLeave(targetUrl);
      }}
      onLoad={onLoaded}
      onError={onFailed}
      onHttpError={onFailed}
      onRenderProcessGone={onFailed}
      onContentProcessDidTerminate={onFailed}
      renderError={() => <View />}
    />
  );
}
