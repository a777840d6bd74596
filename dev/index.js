const PANEL_MEDIA_QUERY = '(min-width: 760px) and (min-height: 500px)';

const params = new URLSearchParams(location.search);

if (params.get('panel') !== 'off' && matchMedia(PANEL_MEDIA_QUERY).matches) {
  import('./panel/startPanel').then(({ startPanel }) => startPanel());
} else {
  import('./startApp').then(({ startApp }) => startApp(params));
}
