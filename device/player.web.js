const STATUSES = {
  ended: 'idle',
  playing: 'playing',
  pause: 'paused',
  error: 'error',
};

const audio = new Audio();
let statusHandler = null;

for (const [event, status] of Object.entries(STATUSES)) {
  audio.addEventListener(event, () => statusHandler?.({status}));
}
audio.addEventListener('timeupdate', () =>
  statusHandler?.({
    positionMs: audio.currentTime * 1000,
    durationMs: audio.duration * 1000 || 0,
  }),
);

export const player = {
  // WebKit plays only shortly after a tap, unless the element was loaded in one.
  prepare: () => audio.load(),
  async play(uri) {
    if (audio.src !== uri) {
      audio.src = uri;
      statusHandler?.({status: 'loading'});
    }
    await audio.play();
  },
  pause: async () => audio.pause(),
  async seek(ms) {
    audio.currentTime = ms / 1000;
  },
  async stop() {
    audio.removeAttribute('src');
    audio.load();
  },
  onStatus(handler) {
    statusHandler = handler;
  },
};
