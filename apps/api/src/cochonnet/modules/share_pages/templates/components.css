.share-icon { flex: none; width: 20px; height: 20px; fill: currentColor; }
.share-muted { color: var(--text-muted); font-size: 0.875rem; }
.share-label { color: var(--text-muted); font-size: 0.75rem; font-weight: 700; letter-spacing: 0.04em; text-transform: uppercase; }
.share-prose { margin-top: 4px; white-space: pre-line; }

.share-badges { display: flex; flex-wrap: wrap; gap: 6px; }
.share-badge { display: inline-flex; align-items: center; gap: 4px; padding: 3px 10px; border: 1px solid var(--border); border-radius: 999px; color: var(--text-muted); font-size: 0.8125rem; font-weight: 700; }
.share-badge .share-icon { width: 14px; height: 14px; }
.share-badge-accent { border-color: transparent; background: var(--accent-soft); color: var(--accent-text); }
.share-badge-tournament { border-color: transparent; background: var(--tournament-soft); color: var(--tournament-text); }
.share-badge-danger { border-color: currentColor; color: var(--danger); }

.share-row { display: flex; align-items: center; gap: 12px; min-height: 44px; }
.share-row strong { display: block; font-size: 1rem; font-weight: 700; line-height: 1.3; }
.share-rows { display: grid; gap: 12px; }
.share-tile { display: grid; flex: none; place-items: center; width: 42px; height: 42px; border-radius: 10px; background: var(--accent-soft); color: var(--accent-text); }

.share-card { padding: 12px 14px; border: 1px solid var(--border); border-radius: 16px; background: var(--surface); }
.share-card-title { display: flex; justify-content: space-between; font-size: 1rem; font-weight: 700; }
.share-notice-cancelled { border-color: var(--danger); }
.share-notice-cancelled :is(strong, .share-icon) { color: var(--danger); }
.share-facts { display: flex; flex-wrap: wrap; gap: 8px; }
.share-facts > div { flex: 1 1 auto; }
.share-facts dd { font-size: 1rem; font-weight: 700; }

.share-seats { display: grid; grid-template-columns: repeat(auto-fill, minmax(4.75rem, 1fr)); gap: 12px 4px; margin-top: 12px; font-size: 0.8125rem; font-weight: 700; line-height: 1.3; list-style: none; text-align: center; }
.share-seats small { display: block; color: var(--text-muted); font-size: 0.75rem; font-weight: 500; }
.share-avatar { display: grid; place-items: center; width: 52px; height: 52px; margin: 0 auto 6px; border-radius: 50%; background: var(--accent-soft); color: var(--accent-text); font-size: 1.0625rem; font-weight: 800; }
.share-seat-free, .share-seat-free .share-avatar { color: var(--text-muted); font-weight: 500; }
.share-seat-free .share-avatar { border: 2px dashed currentColor; background: none; }

.share-button { display: flex; flex: 1 1 auto; align-items: center; justify-content: center; gap: 8px; min-height: 56px; padding: 8px 16px; border: 1px solid var(--border); border-radius: 16px; background: var(--surface); font-size: 1rem; font-weight: 700; }
.share-button-primary { border-color: transparent; background: var(--accent); color: var(--on-accent); font-weight: 800; }

.share-loading { display: none; }
.share-loading::before { content: ""; display: inline-block; width: 14px; height: 14px; margin-right: 8px; border: 2px solid var(--border); border-top-color: var(--accent-text); border-radius: 50%; vertical-align: -3px; box-sizing: border-box; }
@media (scripting: enabled) {
  .share-loading { display: block; }
}
@media (prefers-reduced-motion: no-preference) {
  .share-loading::before { animation: share-spin 1s linear infinite; }
}
@keyframes share-spin { to { transform: rotate(360deg); } }
