:root {
  color-scheme: light dark;
  --background: {{ palette.BACKGROUND }};
  --surface: {{ palette.SURFACE }};
  --text: {{ palette.TEXT }};
  --text-secondary: {{ palette.TEXT_SECONDARY }};
  --divider: {{ palette.DIVIDER }};
  --header: {{ palette.PRIMARY }};
  --primary: {{ palette.PRIMARY }};
  --primary-tint: {{ palette.PRIMARY_TINT }};
  --success: {{ palette.SUCCESS }};
  --success-tint: {{ palette.SUCCESS_TINT }};
  --error: {{ palette.ERROR }};
  --warning: {{ palette.WARNING }};
  --warning-tint: {{ palette.WARNING_TINT }};
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #000;
    --surface: #1f1f1f;
    --text: #fff;
    --text-secondary: #a6a6a6;
    --divider: #303030;
    --header: #15325b;
    --primary: #65a9f3;
    --primary-tint: #111d2c;
    --success: #8fd460;
    --success-tint: #162312;
    --error: #f37370;
    --warning: #f3b765;
    --warning-tint: #2b1d11;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  background: var(--background);
  color: var(--text);
  font: 1rem/1.45 Inter, system-ui, -apple-system, "Segoe UI", Roboto, sans-serif;
  overflow-wrap: break-word;
}
h1 { font-size: 1.5rem; line-height: 1.2; }
.card { padding: 16px; border-radius: 14px; background: var(--surface); box-shadow: 0 1px 4px #00000014; }
.secondary { color: var(--text-secondary); font-size: .875rem; }
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 0 20px;
  border-radius: 12px;
  background: var(--primary);
  color: var(--surface);
  font-weight: 600;
  text-decoration: none;
}
.button:hover, .button:active { opacity: .88; }
