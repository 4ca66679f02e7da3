import { createPalette, type Brand, type Palette } from '@clubroom/domain';
import { compact } from 'es-toolkit';
import type { FunctionsConfig } from '../core/FunctionsContext';
import type { Mail } from '../services/MailSender';
import { html, type Html } from '../sharing/html';

interface MailButton {
  label: string;
  url: string;
}

interface MailRow {
  term: string;
  description?: string;
  url?: string;
}

/** A paragraph, a title, a heading, a list row, a code to type, the main button, or secondary buttons. */
export type MailBlock =
  | string
  | { title: string }
  | { heading: string }
  | MailRow
  | { code: string }
  | MailButton
  | { links: MailButton[] };

interface MailContent extends Pick<Mail, 'to' | 'subject'> {
  blocks: MailBlock[];
  unsubscribeLink?: MailButton;
}

const BUTTON_STYLE =
  'padding: 12px 24px; border-radius: 24px; font-weight: 600; text-align: center; text-decoration: none';

function formatBlock(block: MailBlock): string {
  if (typeof block === 'string') return block;
  if ('title' in block) return block.title;
  if ('heading' in block) return block.heading;
  if ('term' in block) return compact([block.term, block.description, block.url]).join('\n');
  if ('links' in block) return block.links.map(({ label, url }) => `${label}: ${url}`).join('\n');
  return 'code' in block ? block.code : block.url;
}

function renderButton({ label, url }: MailButton, style: string): Html {
  return html`<a href="${url}" target="_blank" style="${`${BUTTON_STYLE}; ${style}`}">${label}</a>`;
}

function renderRow({ term, description, url }: MailRow, colors: Palette['colors']): Html {
  const linkStyle = `color: ${colors.primaryText}; text-decoration: none`;
  return html`<p
    style="margin: 0 0 16px; padding-left: 12px; border-left: 3px solid ${colors.primary}"
  >
    <strong
      >${url ? html`<a href="${url}" target="_blank" style="${linkStyle}">${term}</a>` : term}</strong
    >
    ${!!description && html`<br />${description}`}
  </p>`;
}

function renderBlock(block: MailBlock, colors: Palette['colors']): Html {
  if (typeof block === 'string') {
    // Outlook ignores `white-space`.
    const lines = block.split('\n').map((line, index) => html`${index > 0 && html`<br />`}${line}`);
    return html`<p style="margin: 0 0 16px">${lines}</p>`;
  }
  if ('title' in block)
    return html`<h1 style="margin: 0 0 16px; font-size: 22px; line-height: 1.3">
      ${block.title}
    </h1>`;
  if ('term' in block) return renderRow(block, colors);
  if ('heading' in block)
    return html`<p style="margin: 0 0 8px; font-weight: 700">${block.heading}</p>`;
  if ('code' in block) {
    const style = `margin: 0 0 16px; padding: 12px; border-radius: 12px; background: ${colors.primarySoft}; font-size: 28px; font-weight: 700; letter-spacing: 4px; text-align: center`;
    return html`<p style="${style}">${block.code}</p>`;
  }
  if ('links' in block) {
    const style = `display: inline-block; margin: 0 4px 8px 0; padding: 12px 16px; background: ${colors.primarySoft}; color: ${colors.primaryText}`;
    const buttons = block.links.map((link) => renderButton(link, style));
    return html`<p style="margin: 0 0 8px">${buttons}</p>`;
  }
  const style = `display: block; background: ${colors.primary}; color: ${colors.onPrimary}`;
  return html`<p style="margin: 0 0 16px">${renderButton(block, style)}</p>`;
}

/** Returns `content` as plain text and as HTML. Mail clients need tables and inline styles. */
export function renderMail(
  { linkBaseUrl, supportEmail }: FunctionsConfig,
  { name, color, logoPath }: Brand,
  { to, subject, blocks, unsubscribeLink }: MailContent,
): Mail {
  const { colors } = createPalette(color, false);
  const styles = {
    body: `margin: 0; padding: 12px; background: ${colors.background}`,
    table: `max-width: 520px; margin: auto; color: ${colors.text}; font: 16px/1.5 Inter, Helvetica, Arial, sans-serif; overflow-wrap: anywhere`,
    header: `padding: 16px 24px; border-radius: 12px 12px 0 0; background: ${colors.header}; color: ${colors.onHeader}; font-size: 20px; font-weight: 700`,
    logo: `max-width: 160px; margin-right: 8px; padding: 4px; border-radius: 8px; background: ${colors.onHeader}; object-fit: contain; vertical-align: middle`,
    content: `padding: 24px 24px 8px; border-radius: 0 0 12px 12px; background: ${colors.surface}`,
    footer: `padding: 16px; color: ${colors.textSecondary}; font-size: 14px; text-align: center`,
    link: `color: ${colors.primaryText}`,
  };
  const logo =
    logoPath &&
    html`<img src="${linkBaseUrl + logoPath}" alt="" height="32" style="${styles.logo}" />`;
  const document = html`<!doctype html>
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body style="${styles.body}">
        <table role="presentation" width="100%" cellspacing="0" style="${styles.table}">
          <tr>
            <td style="${styles.header}">${logo} ${name}</td>
          </tr>
          <tr>
            <td style="${styles.content}">${blocks.map((block) => renderBlock(block, colors))}</td>
          </tr>
          <tr>
            <td style="${styles.footer}">
              ${name} · <a href="mailto:${supportEmail}" style="${styles.link}">${supportEmail}</a>
              ${unsubscribeLink ? html`<p style="margin: 12px 0 0"><a href="${unsubscribeLink.url}" target="_blank" style="${styles.link}">${unsubscribeLink.label}</a></p>` : null}
            </td>
          </tr>
        </table>
      </body>
    </html>`;
  const footerBlocks = compact([
    `${name}\n${supportEmail}`,
    unsubscribeLink && { links: [unsubscribeLink] },
  ]);
  const text = [...blocks, ...footerBlocks].map(formatBlock).join('\n\n');
  return { to, subject, text, html: document.markup, unsubscribeUrl: unsubscribeLink?.url };
}
