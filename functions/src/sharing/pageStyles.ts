import { createPalette } from '@clubroom/domain';
import { html, type Html } from './html';

const PAGE_STYLES = html`<style>
  :root {
    color-scheme: light dark;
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
    font-size: min(1rem, 21px);
    text-align: center;
  }
  header img {
    width: 72px;
    height: 72px;
    padding: 8px;
    border-radius: 18px;
    background: #fff;
    object-fit: contain;
  }
  header strong {
    display: block;
    font-size: 1.375em;
  }
  @media (max-height: 600px) {
    header {
      padding-block: 12px 60px;
    }
    header img {
      width: 44px;
      height: 44px;
      padding: 4px;
      border-radius: 12px;
    }
  }
  main {
    width: min(560px, 100% - 32px);
    margin: -48px auto 0;
    padding: 24px clamp(16px, 40px - 1rem, 24px);
    border: 1px solid var(--border);
    border-radius: 20px;
    background: var(--surface);
  }
  aside {
    width: min(360px, 100% - 32px);
    margin: 24px auto 0;
    color: var(--secondary);
    text-align: center;
  }
  footer {
    padding: 24px 16px;
    color: var(--secondary);
    font-size: 0.875rem;
    text-align: center;
  }
  h1 {
    margin: 0 0 12px;
    font-size: calc(1rem + 6px);
    line-height: 1.3;
  }
  h2 {
    margin: 24px 0 0;
    font-size: 1rem;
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
  .stores {
    display: flex;
    flex-wrap: wrap;
    column-gap: 12px;
  }
  .stores .button {
    flex: 1 1 8rem;
    padding-inline: 12px;
  }
  .button.outline {
    background: none;
    color: var(--link);
  }
</style>`;

function renderColorVariables(brandColor: string, isDark: boolean): Html {
  const { colors } = createPalette(brandColor, isDark);
  return html`<style media="${isDark ? '(prefers-color-scheme: dark)' : 'all'}">
    :root {
      --header: ${colors.header};
      --primary: ${colors.primary};
      --link: ${colors.primaryText};
      --accent: ${colors.accentText};
      --background: ${colors.background};
      --surface: ${colors.surface};
      --border: ${colors.border};
      --text: ${colors.text};
      --secondary: ${colors.textSecondary};
      --danger: ${colors.danger};
    }
  </style>`;
}

export function renderPageStyles(brandColor: string): Html[] {
  return [
    renderColorVariables(brandColor, false),
    renderColorVariables(brandColor, true),
    PAGE_STYLES,
  ];
}
