/** `kind` is shared by controls that do the same to different rows. */
export type Control = { name: string; kind: string; takesText: boolean };
export type Sight = { controls: Control[]; garbled: string | undefined };

/** What the monkey sees of the page, in which this runs. */
export function openEyes() {
  const TOUCHABLE = [
    ...["button", "tab", "radio", "checkbox", "switch", "slider"].map((role) => `[role=${role}]`),
    ...["pitch", "board", "video-scrubber", "timeline"].map((id) => `[data-testid=${id}]`),
    "button, input:not([type=file]), textarea",
  ].join();
  /** A number, a value or a message that was never filled in. */
  const GARBLED = /.*(\bNaN\b|\bundefined\b|\[object |\{\{\w|\b[a-z]{3,}(\.[a-z][a-zA-Z]+){2,}).*/;
  /** A playing video never lets the page rest. */
  const MOST_FRAMES = 40;
  const LONG_TIMER_MS = 300;
  let touchable: HTMLElement[] = [];
  let changed = false;
  const all = { subtree: true, childList: true, attributes: true };
  new MutationObserver(() => (changed = true)).observe(document.body, all);
  // A browser would leave the app on a swipe from the side.
  document.documentElement.style.overscrollBehavior = "none";

  // A slow machine must see the same. So a long timer, such as a toast's, runs out only when the
  // monkey waits, and it does not look while a short one is running.
  const longTimers = new Map<
    number | undefined,
    { run: () => void; left: number; every?: number }
  >();
  const shortTimers = new Set<number | undefined>();
  const [start, stop] = [window.setTimeout.bind(window), window.clearTimeout.bind(window)];
  const repeat = window.setInterval.bind(window);
  function hold(run: () => void, left: number, every?: number) {
    const id = start(() => undefined);
    longTimers.set(id, { run, left, every });
    return id;
  }
  function clear(id?: number) {
    shortTimers.delete(id);
    if (!longTimers.delete(id)) stop(id);
  }
  Object.assign(window, {
    setTimeout(run: (...values: unknown[]) => void, ms = 0, ...rest: unknown[]) {
      if (ms >= LONG_TIMER_MS) return hold(run, ms);
      const id = start(() => shortTimers.delete(id) && run(...rest), ms);
      shortTimers.add(id);
      return id;
    },
    setInterval: (run: () => void, ms = 0) =>
      ms < LONG_TIMER_MS ? repeat(run, ms) : hold(run, ms, ms),
    clearTimeout: clear,
    clearInterval: clear,
  });

  async function settle() {
    for (let [frame, still] = [0, 0]; frame < MOST_FRAMES && still < 2; frame++) {
      changed = false;
      await new Promise(requestAnimationFrame);
      still = changed || shortTimers.size > 0 ? 0 : still + 1;
    }
  }

  const shown = (root: Element, selector: string) =>
    [...root.querySelectorAll<HTMLElement>(selector)].filter(
      (one) =>
        one.checkVisibility({ visibilityProperty: true }) &&
        one.offsetHeight !== 0 &&
        !one.closest("[aria-hidden=true]"),
    );

  function describe(control: HTMLElement): Control {
    const name = control.dataset.testid ?? control.ariaLabel ?? control.innerText;
    const kind = control.dataset.testid?.replace(
      /\d+|home|away|-[A-Z].*|(?<=^adjective|^color)-[a-z ]+$/g,
      "",
    );
    return { name, kind: kind ?? "unnamed", takesText: control.matches("input, textarea") };
  }

  return {
    async look(): Promise<Sight> {
      await settle();
      const dialog = [...document.querySelectorAll("[role=dialog]")].at(-1);
      touchable = shown(dialog ?? document.body, TOUCHABLE).filter(
        ({ ariaDisabled }) => ariaDisabled !== "true",
      );
      return {
        controls: touchable.map(describe),
        garbled: GARBLED.exec(document.body.innerText)?.[0],
      };
    },
    settle,
    control: (at: number) => touchable[at]!,
    runOutTimers(passedMs: number) {
      for (const [id, timer] of [...longTimers]) {
        timer.left -= passedMs;
        if (timer.left > 0 || !longTimers.delete(id)) continue;
        if (timer.every) longTimers.set(id, { ...timer, left: timer.every });
        timer.run();
      }
    },
  };
}
