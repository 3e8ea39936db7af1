export const ROW = 44;
export const HEAD = 216;

// Plain CSS, since a keystroke must not pay for hundreds of styled views.
export const sheetStyles = ({ colors, tones, radius }) => `
  .sheet { flex: 0 1 auto; min-height: 0; overflow: auto; position: relative; isolation: isolate;
    overflow-anchor: none; will-change: scroll-position;
    scroll-padding: ${ROW}px var(--total) ${ROW}px ${HEAD}px;
    border: 1px solid ${colors.border}; border-radius: ${radius.tile}px;
    background: ${colors.card}; color: ${colors.text}; user-select: none;
    font: 14px -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
    font-variant-numeric: tabular-nums; }
  .sheet * { box-sizing: border-box; }
  .sheet [role=grid] { width: max-content; min-width: 100%; }
  .sheet [role=row] { display: flex; height: ${ROW}px; }
  .sheet [role=row] > * { flex: none; padding: 0 8px; line-height: ${ROW - 1}px;
    text-align: right; white-space: nowrap; overflow: hidden; text-overflow: ellipsis;
    border: solid ${colors.border}; border-width: 0 1px 1px 0; }
  .sheet [data-col] { cursor: cell; }
  .sheet .edge { position: sticky; z-index: 3; font-weight: 700; background: ${colors.band}; }
  .sheet .edge.between { position: static; }
  .sheet .edge.top { top: 0; font-size: 13px; }
  .sheet .edge.bottom { bottom: 0; box-shadow: 0 -1px ${colors.border}; }
  .sheet .edge.bottom > * { border-bottom: 0; }
  .sheet [role=row] > .head, .sheet [role=row] > .total { position: sticky; z-index: 2; font-weight: 700; }
  .sheet [role=row] > .head { left: 0; width: ${HEAD}px; padding: 0 12px; text-align: left; line-height: 17px;
    display: flex; flex-direction: column; justify-content: center; background: ${colors.card}; }
  .sheet .head > * { overflow: hidden; text-overflow: ellipsis; }
  .sheet .head small { font-size: 12px; font-weight: 400; color: ${colors.muted}; }
  .sheet [role=row] > .total { right: 0; flex-grow: 1; width: var(--total); border-right: 0; box-shadow: -1px 0 ${colors.border}; background: ${colors.band}; }
  .sheet [role=row].edge > .head { background: inherit; }
  .sheet [role=row] > .lit { color: ${tones.brand.text}; background: ${colors.disc}; }
  .sheet [aria-selected=true] { background: ${colors.disc}; }
  .sheet .changed, .sheet .fault { font-weight: 700; }
  .sheet .changed { color: ${tones.warning.text};
    background: linear-gradient(135deg, ${tones.warning.fill} 6px, ${tones.warning.tint} 6px); }
  .sheet .fault { color: ${tones.danger.text}; background: ${tones.danger.tint}; text-decoration: underline wavy; }
  .sheet .range, .sheet input { position: absolute; z-index: 1; }
  .sheet .corner { position: absolute; pointer-events: none; }
  .sheet .range { border: 1px solid ${colors.accent}; pointer-events: none; }
  .sheet input { padding: 0 7px; font: inherit; text-align: right;
    border: 2px solid ${colors.fieldBorder}; border-radius: 0; color: ${colors.text}; background: ${colors.card}; }
  .sheet input:focus { outline: none; border-color: ${colors.accent}; }
  .sheet input[aria-invalid=true] { border-color: ${tones.danger.fill}; }
  .sheet input.idle { color: transparent; background: none; caret-color: transparent; pointer-events: none; }
  .sheet input.idle::selection { color: transparent; background: transparent; }
  .sheet [role=alert] { position: absolute; z-index: 4; width: max-content; max-width: 300px; padding: 6px 10px;
    border-radius: ${radius.field}px; font-size: 13px; font-weight: 600; pointer-events: none;
    color: ${colors.onBrand}; background: ${colors.dangerFill}; }
`;
