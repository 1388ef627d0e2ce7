import type { AppProcess } from './appProcess';
import { IS_ANDROID, type PhoneState } from './phoneState';

const DEFAULT_MODE = {
  playsInSilentMode: IS_ANDROID,
  shouldPlayInBackground: false,
  interruptionMode: null,
};
const ANDROID_VOLUME_STEP_COUNT = 7;

/** The players and the volume, behind expo-audio and react-native-volume-manager. */
export class AudioSystem {
  private mode = DEFAULT_MODE;
  private readonly players = new Set<ReturnType<AudioSystem['createPlayer']>>();

  constructor(private readonly state: PhoneState) {}

  isPlaying() {
    return [...this.players].some((player) => player.playing);
  }

  getAudibleSound(): string | null {
    const { mediaVolume, isMuted } = this.state.conditions;
    if (mediaVolume === 0 || (isMuted && !this.mode.playsInSilentMode)) return null;
    return (
      [...this.players].find(({ playing, sound }) => playing && sound !== 'silence')?.sound ?? null
    );
  }

  /** As a call or pulled earbuds do. Nothing resumes the players. */
  pausePlayers() {
    for (const player of [...this.players].filter(({ playing }) => playing)) {
      player.playing = false;
      player.emitStatus();
    }
  }

  /** As a crash of the system's media service does. The players ignore `play` from then on. */
  failPlayers() {
    for (const player of this.players) player.hasFailed = true;
    this.pausePlayers();
  }

  emitPlayerStatuses() {
    for (const player of [...this.players]) if (player.playing) player.emitStatus();
  }

  handleBackground() {
    if (!this.mode.shouldPlayInBackground) this.pausePlayers();
  }

  handleProcessEnd() {
    this.players.clear();
    this.mode = DEFAULT_MODE;
  }

  createAudioModule(process: AppProcess) {
    return {
      ...process.createNativeCalls({
        setAudioModeAsync: (mode) => {
          this.mode = { ...DEFAULT_MODE, ...mode };
        },
      }),
      createAudioPlayer: (sound) => {
        const player = this.createPlayer(process, sound);
        if (process.isAlive) this.players.add(player);
        return player;
      },
    };
  }

  createVolumeModule(process: AppProcess) {
    const { conditions } = this.state;
    return {
      RINGER_MODE: { silent: 0, vibrate: 1, normal: 2 },
      ...process.createNativeCalls({
        getRingerMode: () => (conditions.isMuted ? 1 : 2),
        getVolume: () => ({
          volume: conditions.mediaVolume,
          ...(IS_ANDROID && { music: conditions.mediaVolume, alarm: conditions.alarmVolume }),
        }),
        setVolume: (volume, { type = 'music' } = {}) => this.setVolume(volume, type),
      }),
    };
  }

  private setVolume(volume: number, stream: string) {
    const { conditions, isForeground } = this.state;
    if (IS_ANDROID) {
      const level = Math.floor(volume * ANDROID_VOLUME_STEP_COUNT) / ANDROID_VOLUME_STEP_COUNT;
      conditions[stream === 'alarm' ? 'alarmVolume' : 'mediaVolume'] = level;
    } else if (isForeground) {
      // iOS changes the volume through a hidden slider. The model assumes that it needs a screen.
      conditions.mediaVolume = volume;
    }
  }

  private activateIosSession() {
    const mayActivate = this.state.isForeground || this.mode.interruptionMode === 'mixWithOthers';
    if (this.state.conditions.isInCall || !mayActivate) {
      throw new Error('Session activation failed');
    }
  }

  private createPlayer(process: AppProcess, sound: string) {
    let statusListener = () => {};
    const player = {
      sound,
      playing: false,
      hasFailed: false,
      loop: false,
      play: () => {
        if (!IS_ANDROID) this.activateIosSession();
        player.playing = !player.hasFailed;
      },
      pause: () => {
        player.playing = false;
      },
      addListener: (_eventName, listener) => {
        statusListener = listener;
      },
      emitStatus: () => {
        // A sound that does not loop has ended by its next status.
        player.playing &&= player.loop;
        if (!process.isFrozen) process.runCode(statusListener);
      },
      // `remove` only unlists a player. `release` is what ends it.
      remove: () => {},
      release: () => this.players.delete(player),
    };
    return player;
  }
}
