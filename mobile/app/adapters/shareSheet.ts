/** The frame of the control that opens the share sheet, in window coordinates. An iPad's popover points at it. */
export interface ShareAnchor {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}
