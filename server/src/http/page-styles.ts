import { blue, neutrals, tones } from '@hjs/domain/look/palette';

const toneRules = Object.entries(tones).map(
  ([name, { fill, text }]) => `.${name} { background: ${fill}; color: ${text} }`,
);

export const PAGE_STYLES = `
* { box-sizing: border-box; margin: 0 }
body { background: ${neutrals.page}; color: ${neutrals.text}; overflow-wrap: anywhere;
  font: 0.9375rem/1.45 -apple-system, "Segoe UI", Roboto, system-ui, sans-serif }
header { border-radius: 0 0 24px 24px; color: ${neutrals.card};
  background: ${blue[700]} linear-gradient(135deg, ${blue[600]}, ${blue[700]}, ${blue[800]}) }
header > div, main { max-width: 40rem; margin: auto; padding: 16px }
header > div { padding: 24px 20px }
header p { font-size: 0.8125rem; font-weight: 500 }
h1 { font-size: 1.5rem; font-weight: 800; line-height: 1.25; margin-top: 4px }
h2 { font-size: 1.125rem }
main, .card { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px }
.card { padding: 16px; border-radius: 22px; background: ${neutrals.card};
  box-shadow: 0 4px 16px ${blue[600]}12 }
.row { display: flex; flex-wrap: wrap; gap: 4px 12px; align-items: center;
  justify-content: space-between }
.badge { padding: 3px 10px; border-radius: 14px; font-size: 0.75rem; font-weight: 600 }
.note { padding: 12px 14px; border-radius: 14px; font-size: 0.8125rem }
dl { display: grid; grid-template-columns: repeat(auto-fill, minmax(9rem, 1fr)); gap: 10px 16px }
dt, .caption { color: ${neutrals.caption}; font-size: 0.75rem }
dd { font-weight: 600 }
img { display: block; max-width: 100%; max-height: 20rem; border-radius: 14px;
  border: 1px solid ${neutrals.border} }
.button { display: block; padding: 12px 20px; border-radius: 22px; font-weight: 600;
  text-align: center; text-decoration: none; background: ${blue[100]}; color: ${blue[600]} }
button.button { border: 0; font-family: inherit; font-size: inherit; min-height: 44px }
.button.primary { background: ${blue[600]}; color: ${neutrals.card} }
.button:active { opacity: 0.75 }
${toneRules.join('\n')}
@media print {
  body, header { background: none; color: ${neutrals.text} }
  header > div, main { max-width: none; padding: 8px 0 }
  .card, .note { border: 1px solid ${neutrals.border}; box-shadow: none; break-inside: avoid }
  .badge { border: 1px solid }
  .button { display: none }
}`;
