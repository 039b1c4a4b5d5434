import { createStore, type StoreApi } from 'zustand/vanilla';

export const IDLE_TIMEOUT_MS = 5 * 60_000;

export interface ParentSessionState {
  isParentMode: boolean;
  enterParentMode(): void;
  exitParentMode(): void;
  /** Restarts the idle timeout. */
  recordInteraction(): void;
  /** Call on foreground, because timers do not run in the background. */
  checkIdleTimeout(): void;
}

export function createParentSessionStore(): StoreApi<ParentSessionState> {
  let lastInteractionMs = 0;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<ParentSessionState>((set, get) => {
    function startIdleTimer(delayMs: number): void {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(get().exitParentMode, delayMs);
    }

    return {
      isParentMode: false,
      enterParentMode() {
        set({ isParentMode: true });
        get().recordInteraction();
      },
      exitParentMode() {
        clearTimeout(idleTimer);
        set({ isParentMode: false });
      },
      recordInteraction() {
        lastInteractionMs = Date.now();
        startIdleTimer(IDLE_TIMEOUT_MS);
      },
      checkIdleTimeout() {
        if (!get().isParentMode) return;
        const idleMs = Date.now() - lastInteractionMs;
        // A negative duration means that the clock was set back, so the real one is unknown.
        if (idleMs < 0 || idleMs >= IDLE_TIMEOUT_MS) get().exitParentMode();
        else startIdleTimer(IDLE_TIMEOUT_MS - idleMs);
      },
    };
  });
}
