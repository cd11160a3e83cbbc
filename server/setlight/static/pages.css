/* Styles of the server-rendered pages. The colours are the app's theme tokens. */

@font-face {
  font-family: Inter;
  font-display: swap;
  src: url(Inter-Regular.woff2);
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url(Inter-Bold.woff2);
}

@font-face {
  font-family: 'Inter Display';
  font-weight: 900;
  font-display: swap;
  src: url(InterDisplay-Black.woff2);
}

:root {
  color-scheme: dark;
  --background: #0b0e14;
  --surface: #1a1d23;
  --surface-raised: #252a34;
  --border: rgb(255 255 255 / 8%);
  --control-outline: #6b7485;
  --text-primary: #f0f2f5;
  --text-secondary: #aeb5c2;
  --accent-fill: #3a68db;
  --accent-text: #8fb0ff;
  --accent-tint: #1a2747;
  --danger-text: #ff9198;
  --danger-tint: #3a1c23;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: linear-gradient(#101a4a, var(--background) 320px) no-repeat
    var(--background);
  color: var(--text-primary);
  font:
    15px/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

.site-header,
main,
.site-footer {
  width: min(100%, 900px);
  margin: 0 auto;
  padding: 20px;
}

main {
  flex: 1;
  padding-top: 0;
}

.site-footer {
  display: flex;
  flex-wrap: wrap;
  gap: 0 14px;
  font-size: 13px;
}

.site-footer a {
  padding: 13px 0;
  color: var(--text-secondary);
}

h1,
h2 {
  font-family: 'Inter Display', Inter, system-ui, sans-serif;
  font-weight: 900;
}

h1 {
  font-size: 34px;
  line-height: 1.12;
}

h1.long {
  font-size: 26px;
}

h2 {
  margin-top: 12px;
  font-size: 22px;
}

p,
li,
.caption {
  color: var(--text-secondary);
}

strong {
  color: var(--text-primary);
}

a {
  color: var(--accent-text);
  text-decoration: none;
}

p a {
  text-decoration: underline;
}

.caption {
  font-size: 13px;
}

.stack,
.notice,
.prose,
form {
  display: grid;
  gap: 14px;
  align-content: start;
}

.notice {
  max-width: 400px;
  margin: 8vh auto 0;
}

.notice .lead {
  font-size: 17px;
}

.prose {
  max-width: 640px;
  padding-top: 16px;
}

.prose ul {
  display: grid;
  gap: 8px;
  padding-left: 20px;
}

.app-icon {
  width: 72px;
  border: 1px solid rgb(255 255 255 / 14%);
  border-radius: 18px;
}

.button,
input {
  width: 100%;
  min-height: 52px;
  padding: 14px 16px;
  border: 0;
  border-radius: 16px;
  font: inherit;
  font-size: 16px;
}

.button {
  display: block;
  background: var(--accent-fill);
  color: #fff;
  font-weight: 700;
  text-align: center;
  cursor: pointer;
}

.button:active {
  transform: scale(0.97);
}

:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}

.button.neutral {
  background: var(--surface-raised);
}

.button.danger,
.banner {
  background: var(--danger-tint);
  color: var(--danger-text);
}

.action-bar {
  display: flex;
  gap: 10px;
}

.action-bar .button {
  flex: 1 1 auto;
  width: auto;
}

/* On a phone the artwork fills the first screen, so the buttons stay at its bottom. */
@media (max-width: 719px) {
  .action-bar {
    position: fixed;
    inset: auto 0 0;
    z-index: 1;
    padding: 12px 20px;
    border-top: 1px solid var(--border);
    background: var(--background);
  }

  body:has(.action-bar) {
    padding-bottom: 76px;
  }
}

label {
  display: grid;
  gap: 6px;
  font-weight: 700;
}

input {
  border: 1px solid var(--control-outline);
  background: var(--surface);
  color: inherit;
}

.banner {
  padding: 12px 14px;
  border-radius: 16px;
  font-weight: 700;
}

/* Event, DJ and brand pages */

.backdrop {
  position: absolute;
  inset: 0 0 auto;
  z-index: -1;
  height: 420px;
  overflow: hidden;
  background: var(--background);
  mask-image: linear-gradient(#000 40%, transparent);
}

.backdrop img {
  width: 100%;
  height: 100%;
  opacity: 0.4;
  filter: blur(44px);
  object-fit: cover;
  transform: scale(1.5);
}

.profile {
  display: grid;
  gap: 20px;
  align-items: start;
}

@media (min-width: 720px) {
  .profile {
    grid-template-columns: 360px 1fr;
    gap: 40px;
    padding-top: 16px;
  }
}

.artwork {
  display: grid;
  flex: none;
  place-items: center;
  width: 100%;
  aspect-ratio: 1;
  border-radius: 16px;
  background: var(--surface-raised);
  color: #fff;
  font:
    900 120px 'Inter Display',
    system-ui,
    sans-serif;
  object-fit: cover;
}

.gradient-0 {
  background: linear-gradient(160deg, #2b4fb0, #16224a);
}

.gradient-1 {
  background: linear-gradient(160deg, #7a2e8e, #2a1440);
}

.gradient-2 {
  background: linear-gradient(160deg, #136b6b, #0c2a33);
}

.gradient-3 {
  background: linear-gradient(160deg, #9c3a1b, #36140c);
}

.artwork.flyer {
  aspect-ratio: 4 / 5;
}

/* A `div` is the fallback for a missing image. */
div.flyer {
  place-items: start;
  align-content: space-between;
  padding: 0.24em;
  line-height: 1;
  white-space: nowrap;
}

div.flyer small {
  font:
    700 max(10px, 0.28em) / 1 Inter,
    system-ui,
    sans-serif;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

@media (max-width: 719px) {
  .profile > div.artwork,
  .artwork.logo {
    width: 112px;
    font-size: 44px;
  }

  .artwork.logo {
    border-radius: 28%;
  }
}

.badges {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.badges span {
  padding: 4px 8px;
  border-radius: 8px;
  background: var(--accent-tint);
  color: var(--accent-text);
  font-size: 12px;
  font-weight: 700;
}

.description {
  color: var(--text-primary);
  white-space: pre-line;
}

.row {
  display: flex;
  gap: 14px;
  align-items: center;
  padding: 10px 0;
}

.row + .row {
  border-top: 1px solid var(--border);
}

.row .artwork {
  width: 56px;
  border-radius: 10px;
  font-size: 26px;
}

.row .avatar {
  width: 44px;
  border-radius: 50%;
  font-size: 15px;
}

.avatars {
  display: grid;
  flex: none;
  width: 44px;
}

/* Two DJs who play back to back overlap in the space of one avatar. */
.avatars .avatar:not(:only-child) {
  width: 26px;
  font-size: 10px;
}

.avatars .avatar + .avatar {
  margin: -8px 0 0 18px;
  outline: 2px solid var(--background);
}

.set-names {
  color: var(--text-secondary);
}

.set-names a {
  padding: 13px 0;
}

.set-time {
  flex: none;
  width: 44px;
  color: var(--text-secondary);
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
