.column { max-width: 880px; margin: 0 auto; padding: 0 16px; overflow-wrap: anywhere; }
h2 { margin-top: 16px; font-size: 1.25rem; }
h3 { font-size: 1rem; }
ul { list-style: none; }
button { display: block; width: 100%; padding: 0; border: 0; background: none; color: inherit; font: inherit; }
svg { fill: none; stroke-linecap: round; stroke-linejoin: round; }
footer { padding: 16px 0 32px; text-align: center; }

header { padding: 20px 0 56px; border-radius: 0 0 20px 20px; background: var(--header); color: #fff; }
header .column { display: flex; flex-wrap: wrap; gap: 16px; align-items: end; }
header h1 { margin: 2px 0; font-size: clamp(1.5rem, 5vw, 2.25rem); }
header .heading { flex: 1 1 340px; }
header .button { background: #fff; color: {{ palette.PRIMARY }}; }
header .button svg { stroke: currentColor; stroke-width: 2; }
.company { display: flex; gap: 12px; align-items: center; width: 100%; font-weight: 600; }
.company img { width: auto; max-width: 180px; height: 52px; padding: 8px 12px; border-radius: 12px; background: #fff; object-fit: contain; }

main.column { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; margin-top: -32px; }
.charts { display: flex; flex-wrap: wrap; gap: 16px 32px; align-items: center; justify-content: center; padding: 20px; }
.charts text { fill: var(--text); text-anchor: middle; }
.ring { width: 152px; }
.ring circle { stroke: var(--divider); stroke-width: 13; }
.ring circle.value { stroke: var(--primary); }
.ring text { font-size: 22px; font-weight: 700; }
.trend { flex: 1 1 300px; }
.trend svg { display: block; }
.trend circle { fill: var(--primary); }
.trend .axis { stroke: var(--divider); }
.trend .line { stroke: var(--primary); stroke-width: 2.5; }
.trend .target { stroke: var(--success); stroke-dasharray: 4 5; }
.trend .month { fill: var(--text-secondary); font-size: 13px; }
.trend .value { stroke: var(--surface); stroke-width: 6; paint-order: stroke; font-size: 13px; font-weight: 600; }
.legend { margin-top: 4px; color: var(--success); font-size: .8125rem; font-weight: 600; text-align: center; }
.legend::before { content: ""; display: inline-block; width: 20px; margin-right: 6px; border-top: 1px dashed; vertical-align: middle; }
.figures { display: grid; grid-template-columns: 1fr 1fr; gap: 12px; }
.figures strong { display: block; font-size: 1.5rem; line-height: 1.25; }

.card.areas, .card.inspections { padding: 0 16px; }
.areas li { display: grid; grid-template-columns: 1fr 20% 4.25rem; gap: 12px; align-items: center; padding: 10px 0; }
.areas li + li, details + details { border-top: 1px solid var(--divider); }
.areas strong, summary strong { text-align: right; white-space: nowrap; }
.secondary.missed { color: var(--warning); }
.bar { border-radius: 4px; background: var(--divider); }
.bar div { height: 8px; border-radius: 4px; background: var(--primary); }

.defect { display: grid; grid-template-columns: 1fr 1fr; gap: 12px; scroll-margin: 16px; }
.defect:target { outline: 2px solid var(--primary); }
.defect > div { grid-column: span 2; }
.note { white-space: pre-line; }
.badge { display: inline-block; margin: 8px 0 4px; padding: 3px 10px; border-radius: 8px; font-size: .8125rem; font-weight: 600; }
.badge.success { background: var(--success-tint); color: var(--success); }
.badge.primary { background: var(--primary-tint); color: var(--primary); }
.badge.warning { background: var(--warning-tint); color: var(--warning); }
figcaption.secondary { margin-top: 4px; font-size: .8125rem; }
figure > button { cursor: zoom-in; }
.photo { position: relative; display: block; }
.photo img { display: block; width: 100%; height: auto; border-radius: 12px; background: var(--divider); }
.photo svg { position: absolute; inset: 0; }
[popover] { width: 100%; height: 100%; padding: 0; border: 0; background: #000; color: #fff; }
[popover] button { display: grid; gap: 12px; place-content: center; justify-items: center; height: 100%; outline: 0; cursor: zoom-out; }
[popover] .photo { width: min(100vw, (100dvh - 120px) * var(--ratio)); }
[popover] .photo img { border-radius: 0; background: none; }
.close { position: absolute; top: 12px; right: 12px; width: 32px; stroke: #fff; stroke-width: 2; }

summary { display: flex; gap: 12px; align-items: center; padding: 10px 0; cursor: pointer; }
summary::-webkit-details-marker { display: none; }
summary > span { flex: 1; }
summary .secondary { display: block; }
summary::after { content: ""; width: 8px; height: 8px; margin: 4px; border: solid var(--text-secondary); border-width: 0 2px 2px 0; rotate: 45deg; }
[open] summary::after { rotate: -135deg; }
.ratings { padding: 0; columns: 300px; font-size: .9375rem; }
.ratings li { display: flex; gap: 8px; padding: 3px 0; break-inside: avoid; }
.ratings span { color: var(--success); font-weight: 700; }
.ratings .deficient * { color: var(--error); font-weight: 600; }
.signatures { display: grid; grid-template-columns: 1fr 1fr; gap: 16px; padding: 12px 0 16px; }
.signatures img { display: block; width: 100%; height: 72px; padding: 6px; border-radius: 8px; background: {{ palette.BACKGROUND }}; object-fit: contain; }

@media (min-width: 700px) {
  .figures { grid-template-columns: repeat(4, 1fr); }
  .defect { grid-template-columns: repeat(3, 1fr); column-gap: 16px; }
  .defect > div { grid-column: 1; }
  .defect figure:nth-of-type(odd) { grid-column: 2; }
  .defect figure:nth-of-type(even) { grid-column: 3; }
}
