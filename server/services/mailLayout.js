import escapeHtml from 'escape-html';

const paragraph = (text) => `<p>${escapeHtml(text)}</p>`;
const link = (label, url) => `<a href="${escapeHtml(url)}">${label}</a>`;

/** A mail of a few sentences and one link, as text and as HTML. */
export function layOutMail({ to, subject, lines, url, unsubscribeUrl }) {
  const text = [...lines, `Open Ski Buddy: ${url}`];
  const html = [...lines.map(paragraph), `<p><b>${link('Open Ski Buddy', url)}</b></p>`];
  const headers = {};
  if (unsubscribeUrl) {
    text.push(`To stop these mails: ${unsubscribeUrl}`);
    html.push(`<p><small>${link('Stop these mails', unsubscribeUrl)}</small></p>`);
    headers['List-Unsubscribe'] = `<${unsubscribeUrl}>`;
    headers['List-Unsubscribe-Post'] = 'List-Unsubscribe=One-Click';
  }
  return {
    to,
    subject,
    headers,
    text: text.join('\n\n'),
    html: `<div style="font: 16px/1.5 system-ui, sans-serif">${html.join('')}</div>`,
  };
}
