const ACCENT_COLOR = '#1d55e8';
const TAG_STYLE = `all:initial;position:fixed;z-index:2147483647;pointer-events:none;box-sizing:border-box;max-width:80vw;overflow:hidden;white-space:nowrap;text-overflow:ellipsis;padding:0 8px;border-radius:11px;background:${ACCENT_COLOR};color:#fff;font:600 13px/22px ui-monospace,monospace`;
const TAG_OVERHANG_PX = 16;
const TAG_INSET_PX = 4;

export const FIELD_STYLE: Keyframe = {
  outline: `2px dashed ${ACCENT_COLOR}`,
  outlineOffset: '1px',
};
export const PICKED_FIELD_STYLE: Keyframe = {
  outline: `3px solid ${ACCENT_COLOR}`,
  outlineOffset: '0px',
  boxShadow: `inset 0 0 0 100vmax ${ACCENT_COLOR}1f`,
};
/** A cross-origin frame reports no taps, so they must fall through to this document. */
export const BLOCKED_FRAME_STYLE: Keyframe = { pointerEvents: 'none', opacity: 0.5 };

/**
 * Applies `style` until the returned animation is cancelled. An animation changes no attribute,
 * reaches into shadow roots and needs no exception from a content security policy.
 */
export function applyStyle(element: Element, style: Keyframe): Animation {
  return element.animate([style, style], { duration: Infinity });
}

/** Shows `text` at the top right corner of `field` until the returned function is called. */
export function showTag(field: Element, text: string): () => void {
  const { documentElement } = field.ownerDocument;
  const tag = field.ownerDocument.createElement('span');
  tag.textContent = text;
  tag.style.cssText = TAG_STYLE;
  documentElement.append(tag);
  // A popover is drawn above a modal dialog. It needs iOS 17.
  tag.popover = 'manual';
  tag.showPopover?.();

  let frameId = 0;
  const positionTag = (): void => {
    const { top, right, width } = field.getBoundingClientRect();
    tag.style.visibility = width > 0 ? 'visible' : 'hidden';
    tag.style.top = `${top < 0 ? top : Math.max(0, top - TAG_OVERHANG_PX)}px`;
    tag.style.left = `${Math.max(0, right - tag.offsetWidth - TAG_INSET_PX)}px`;
    frameId = requestAnimationFrame(positionTag);
  };
  positionTag();
  return () => {
    cancelAnimationFrame(frameId);
    tag.remove();
  };
}
