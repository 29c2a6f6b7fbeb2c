/* The page that holds the app, and what a phone's system draws over it. */

html,
body,
#root {
  height: 100%;
}

body {
  --inset-top: 0px;
  overflow: hidden;
  background: var(--page-background);
}

#root {
  display: flex;
}

.preview-error {
  padding: 24px;
  color: var(--page-danger);
}

/* A phone's scroll indicators take no width. */
#root * {
  scrollbar-width: none;
}

.phone-insets {
  --inset-top: 47px;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
.phone-insets > div[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 34px !important;
}

#system-ui {
  position: fixed;
  inset: 0;
  z-index: 100000;
  pointer-events: none;
  font-family: RedditSans-Regular;
  color: var(--page-text);
}

.system-bars > * {
  position: absolute;
}

.system-bars-time {
  top: 14px;
  left: 36px;
  font: 16px/22px RedditSans-SemiBold;
}

.system-bars-battery {
  top: 19px;
  right: 34px;
  width: 25px;
  height: 13px;
  padding: 1.5px;
  border: 1px solid;
  border-radius: 4px;
  background: currentColor content-box;
}

.system-bars-home {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.reminder-banner {
  position: absolute;
  top: calc(var(--inset-top) + 8px);
  right: 8px;
  left: 8px;
  max-width: 420px;
  margin: auto;
  border: 1px solid var(--page-border);
  border-radius: 22px;
  background: var(--page-surface);
  box-shadow: 0 12px 32px var(--page-scrim);
  font-size: 15px;
  line-height: 20px;
  pointer-events: auto;
}

.reminder-banner-body {
  display: grid;
  gap: 2px;
  width: 100%;
  padding: 14px 16px 12px;
  text-align: left;
}

.reminder-banner-title,
.reminder-banner-actions {
  font-family: RedditSans-Bold;
}

.reminder-banner-actions {
  display: flex;
  border-top: 1px solid var(--page-border);
  color: var(--page-accent);
}

.reminder-banner-actions > button {
  flex: 1;
  height: 44px;
}
