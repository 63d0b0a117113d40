import { Animated, Easing } from 'react-native';

import { PAGE_ASPECT } from '../../content/quran/pageImages';
import {
  AT_REST,
  confined,
  doubleTapped,
  type Fit,
  isZoomed,
  panned,
  type Point,
  released,
  scaled,
  type Size,
  stageOf,
  type Zoom,
} from '../../rules/reader/zoom';

const AXES = ['scale', 'x', 'y'] as const;
const ZOOM_MS = 200;
const COAST_MS = 600;
/** A cubic ease-out starts at three times its mean speed, so this reach continues the finger's speed. */
const COAST_SECONDS = COAST_MS / 3 / 1000;

/** Moves one page under the fingers, with no render for each step. */
export class PageZoom {
  private readonly values = {
    scale: new Animated.Value(AT_REST.scale),
    x: new Animated.Value(AT_REST.x),
    y: new Animated.Value(AT_REST.y),
  };
  private stage = stageOf({ width: 0, height: 0 }, PAGE_ASPECT, 'whole');
  /** Where the page is, or where it is gliding to. */
  private zoom = AT_REST;
  private focus: Point = AT_REST;
  private isPinching = false;

  readonly style = {
    transformOrigin: 'top left',
    transform: [{ translateX: this.values.x }, { translateY: this.values.y }, { scale: this.values.scale }],
  };

  /** `onHoldChange` learns whether the page keeps the touches for itself. */
  constructor(private readonly onHoldChange: (holds: boolean) => void) {}

  layOut(window: Size, fit: Fit): void {
    if (window.width === 0) return;
    this.stage = stageOf(window, PAGE_ASPECT, fit);
    if (this.zoom !== AT_REST) this.show(confined(this.zoom, this.stage));
  }

  /** The focus is in the window's own coordinates. */
  trackPinch(focus: Point): void {
    this.focus = focus;
    this.isPinching = true;
    this.onHoldChange(true);
  }

  pinch(growth: number): void {
    const zoom = this.caught();
    this.show(scaled(zoom, zoom.scale * growth, this.focus, this.stage));
  }

  endPinch(): void {
    if (!this.isPinching) return;
    this.isPinching = false;
    this.glide(released(this.zoom, this.focus, this.stage), ZOOM_MS);
  }

  doubleTap(focus: Point): void {
    this.glide(doubleTapped(this.zoom, focus, this.stage), ZOOM_MS);
  }

  pan(by: Point): void {
    this.show(panned(this.caught(), by, this.stage));
  }

  /** The velocity is in points a second. */
  coast(velocity: Point): void {
    const reach = { x: velocity.x * COAST_SECONDS, y: velocity.y * COAST_SECONDS };
    this.glide(panned(this.zoom, reach, this.stage), COAST_MS);
  }

  /** Stops a coasting page where it is. A change of scale is completed, since the pager's lock follows it. */
  private caught(): Zoom {
    const shown = { ...this.zoom };
    for (const axis of AXES) this.values[axis].stopAnimation((value) => (shown[axis] = value));
    return shown.scale === this.zoom.scale ? shown : this.zoom;
  }

  private show(zoom: Zoom): void {
    this.zoom = zoom;
    for (const axis of AXES) this.values[axis].setValue(zoom[axis]);
  }

  private glide(zoom: Zoom, duration: number): void {
    this.zoom = zoom;
    this.onHoldChange(isZoomed(zoom));
    // The native driver could not tell `caught` at once where the page is.
    const timing = { duration, easing: Easing.out(Easing.cubic), useNativeDriver: false };
    for (const axis of AXES) Animated.timing(this.values[axis], { ...timing, toValue: zoom[axis] }).start();
  }
}
