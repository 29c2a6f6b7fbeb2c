/* The wide-window page: the phone and the panel beside it. */

.frame {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  padding: 16px;
  background:
    radial-gradient(60% 70% at 38% 45%, var(--page-accentTint), transparent),
    var(--page-background);
  color: var(--page-text);
  color-scheme: light dark;
  font: 14px/20px RedditSans-Medium;
}

.phone {
  position: relative;
  flex: none;
  height: min(868px, 100%);
  padding: 12px;
  border-radius: 60px;
  background: #0b0f17;
  box-shadow:
    0 0 0 2px #475569,
    0 32px 64px -16px var(--page-scrim);
}

/* The notch. */
.phone::after {
  content: '';
  position: absolute;
  top: 11px;
  left: calc(50% - 76px);
  width: 152px;
  height: 32px;
  border-radius: 0 0 20px 20px;
  background: inherit;
}

.phone > iframe {
  width: 390px;
  height: 100%;
  border-radius: 48px;
  background: var(--page-background);
}

.panel {
  display: flex;
  flex-direction: column;
  gap: 10px;
  width: 372px;
  max-height: 100%;
  overflow-y: auto;
}

.panel > header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  padding: 0 4px 2px;
}

.panel h1 {
  font: 26px/32px RedditSans-ExtraBold;
}

.panel h2 {
  color: var(--page-textMuted);
  font: 12px/16px RedditSans-Bold;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.panel a {
  color: var(--page-accent);
}

.panel-section {
  display: grid;
  grid-template-columns: 100%;
  gap: 6px;
  padding: 12px 16px;
  border: 1px solid var(--page-border);
  border-radius: 20px;
  background: var(--page-surface);
}

.panel-list {
  display: grid;
  grid-template-columns: 100%;
  gap: 4px;
  max-height: 140px;
  overflow-y: auto;
  scrollbar-width: thin;
}

.panel-list:empty {
  display: none;
}

.panel-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.panel-note {
  color: var(--page-textMuted);
  font: 13px/18px RedditSans-Regular;
}

.panel-row > .panel-note {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.panel-row > time + .panel-note {
  flex: 1;
}

.panel time,
.panel code {
  flex: none;
  font-family: RedditSans-Bold;
  font-variant-numeric: tabular-nums;
}

.panel code {
  font-size: 16px;
  letter-spacing: 0.08em;
  user-select: all;
}

.panel select {
  width: 180px;
  height: 28px;
  padding: 0 8px;
  border-radius: 10px;
  background: var(--page-surfaceMuted);
}

.panel button {
  flex: none;
  height: 28px;
  padding: 0 12px;
  border-radius: 14px;
  background: var(--page-accentTint);
  color: var(--page-accent);
  font: 13px RedditSans-Bold;
}

.panel button:hover {
  background: var(--page-accent);
  color: var(--page-onAccent);
}

.panel button:disabled {
  background: var(--page-surfaceMuted);
  color: var(--page-textMuted);
}
