{# The app's Lime palette. The app sets data-theme before the first paint; without JavaScript the system decides. #}
{% set dark_tokens %}
  --background: #0f172a;
  --surface: #1e293b;
  --surface-secondary: #020617;
  --text: #e5e7eb;
  --text-muted: #9ca3af;
  --border: rgb(148 163 184 / 24%);
  --danger: #f97373;
  --tournament-text: #fbbf24;
  --tournament-soft: #43351a;
  --accent: #adff2f;
  --on-accent: #020617;
  --accent-text: #bef264;
  --accent-soft: #2a3d1c;
  color-scheme: dark;
{% endset %}
@font-face {
  font-family: "Manrope Variable";
  font-weight: 200 800;
  font-display: swap;
  src: url("/share-assets/manrope.woff2") format("woff2");
}
#share-summary {
  --background: #f8fafc;
  --surface: #ffffff;
  --surface-secondary: #f1f5f9;
  --text: #0f172a;
  --text-muted: #475569;
  --border: rgb(15 23 42 / 12%);
  --danger: #b91c1c;
  --tournament-text: #92400e;
  --tournament-soft: #fef3c7;
  --accent: #84cc16;
  --on-accent: #0f172a;
  --accent-text: #3f6212;
  --accent-soft: #ecfccb;
  --hero: #0f172a;
  --on-hero: #ffffff;
}
[data-theme="dark"] #share-summary {
{{ dark_tokens }}
}
@media (prefers-color-scheme: dark) {
  html:not([data-theme="light"]) #share-summary {
{{ dark_tokens }}
  }
}
