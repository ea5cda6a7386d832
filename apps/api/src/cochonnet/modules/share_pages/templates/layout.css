/* The summary covers the app until the detail screen has content. Every rule is scoped to it. */
#share-summary { position: fixed; inset: 0; z-index: 1000; overflow-y: auto; background: var(--background); color: var(--text); font: 500 0.9375rem/1.45 "Manrope Variable", system-ui, sans-serif; overflow-wrap: anywhere; }
body:has(#root [data-testid="detail-content"]) #share-summary { display: none; }
:where(#share-summary) * { box-sizing: border-box; margin: 0; padding: 0; }
:where(#share-summary) a { color: inherit; text-decoration: none; }
#share-summary a:focus-visible { outline: 3px solid var(--accent-text); outline-offset: 2px; }
#share-summary a:active { opacity: 0.75; }
#share-summary h1 { font-size: 1.75rem; font-weight: 800; line-height: 1.2; letter-spacing: -0.01em; }

.share-page { display: flex; flex-direction: column; max-width: 640px; min-height: 100%; margin: 0 auto; }
.share-hero { position: relative; flex: none; height: 200px; overflow: hidden; background: var(--hero); }
.share-hero:has(.share-poster), .share-page:has(.share-message) .share-hero { height: 320px; }
.share-artwork, .share-backdrop { position: absolute; inset: 0; width: 100%; height: 100%; }
.share-backdrop { object-fit: cover; filter: blur(28px) brightness(0.45); transform: scale(1.3); }
.share-poster { position: absolute; inset: 60px 16px 16px; width: calc(100% - 32px); height: 244px; object-fit: contain; filter: drop-shadow(0 6px 16px rgb(0 0 0 / 35%)); }
.share-brand { position: absolute; top: 6px; left: 4px; display: flex; align-items: center; gap: 8px; min-height: 48px; padding: 0 12px; border-radius: 16px; color: var(--on-hero); font-size: 1.125rem; font-weight: 800; }
.share-brand::before { content: ""; width: 14px; height: 14px; border-radius: 50%; background: var(--accent); }
.share-body { display: flex; flex: 1; flex-direction: column; gap: 16px; padding: 16px 16px 24px; }
.share-heading { display: grid; gap: 8px; }
.share-message { margin: auto 0; text-align: center; }
.share-footer { display: grid; gap: 8px; padding: 12px 16px max(16px, env(safe-area-inset-bottom)); border-top: 1px solid var(--border); background: var(--background); text-align: center; }
.share-actions { display: flex; flex-wrap: wrap; gap: 8px; }

@media (min-height: 640px) {
  .share-footer { position: sticky; bottom: 0; }
}
@media (min-width: 768px) {
  #share-summary { padding: 32px; background: var(--surface-secondary); }
  .share-page { min-height: 0; overflow: clip; border: 1px solid var(--border); border-radius: 16px; background: var(--background); }
  .share-hero { height: 260px; }
  .share-body, .share-footer { position: static; padding: 24px; }
}
