import { html } from './html';

export const PAGE_STYLES = html`<style>
  :root {
    color-scheme: light dark;
    --header: #1d1283;
    --primary: #492ed1;
    --link: #492ed1;
    --accent: #d6005c;
    --background: #f6f5fb;
    --surface: #fff;
    --border: #e2e0ee;
    --text: #17152e;
    --secondary: #62607a;
    --danger: #b3261e;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --header: #17133a;
      --primary: #6650e6;
      --link: #b3a8ff;
      --accent: #ff8ab8;
      --background: #0f0e1a;
      --surface: #1b1a2b;
      --border: #2f2d45;
      --text: #f1f0fa;
      --secondary: #a9a7c0;
      --danger: #ff9b93;
    }
  }
  * {
    box-sizing: border-box;
  }
  body {
    margin: 0;
    background: var(--background);
    color: var(--text);
    font:
      1rem/1.5 Inter,
      system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  header {
    padding: 32px 16px 72px;
    background: var(--header);
    color: #fff;
    text-align: center;
  }
  header strong {
    display: block;
    font-size: 1.375rem;
  }
  main {
    width: min(560px, 100% - 32px);
    margin: -48px auto 0;
    padding: 24px;
    border: 1px solid var(--border);
    border-radius: 20px;
    background: var(--surface);
  }
  footer {
    padding: 24px 16px;
    color: var(--secondary);
    font-size: 0.875rem;
    text-align: center;
  }
  h1 {
    margin: 0 0 12px;
    font-size: 1.375rem;
    line-height: 1.3;
  }
  a {
    color: var(--link);
  }
  dt,
  label {
    display: block;
    margin-top: 12px;
    color: var(--secondary);
    font-size: 0.875rem;
    font-weight: 600;
  }
  dd {
    margin: 0;
  }
  input:not([type='checkbox']) {
    width: 100%;
    margin-top: 4px;
    padding: 12px;
    border: 1px solid var(--secondary);
    border-radius: 12px;
    background: var(--surface);
    color: var(--text);
    font:
      1rem Inter,
      system-ui,
      sans-serif;
  }
  .checkbox {
    display: flex;
    align-items: center;
    gap: 12px;
    min-height: 44px;
    color: var(--text);
    font: inherit;
  }
  .checkbox input {
    flex: none;
    width: 20px;
    height: 20px;
    margin: 0;
    accent-color: var(--primary);
  }
  .qr-code {
    display: block;
    width: min(220px, 100%);
    margin: 0 auto;
    border-radius: 12px;
  }
  .category {
    margin: 0 0 4px;
    color: var(--accent);
    font-size: 0.875rem;
    font-weight: 600;
  }
  .text {
    white-space: pre-wrap;
  }
  .secondary {
    color: var(--secondary);
  }
  .error {
    color: var(--danger);
  }
  button,
  .button {
    display: block;
    width: 100%;
    margin-top: 16px;
    padding: 12px 24px;
    border: 1px solid var(--primary);
    border-radius: 24px;
    background: var(--primary);
    color: #fff;
    font: inherit;
    font-weight: 600;
    text-align: center;
    text-decoration: none;
    cursor: pointer;
  }
  .button.outline {
    background: none;
    color: var(--link);
  }
</style>`;
