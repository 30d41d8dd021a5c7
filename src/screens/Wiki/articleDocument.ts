import { type ColorScheme, colorTokens, radius, spacing } from '../../theme/tokens';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'";

/** Wraps `bodyHtml`, which the server has sanitized, in a themed page that can load nothing. */
export function buildArticleDocument(
  bodyHtml: string,
  scheme: ColorScheme,
  bottomInset: number,
): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>${buildStylesheet(scheme, bottomInset)}</style>
</head>
<body>${bodyHtml}</body>
</html>`;
}

// Android scales a WebView's text with the phone's setting; iOS does so only for -apple-system-body.
function buildStylesheet(scheme: ColorScheme, bottomInset: number): string {
  const colors = colorTokens[scheme];
  const hairline = `1px solid ${colors.border}`;
  return `
html { color-scheme: ${scheme}; font: 16px Roboto, Arial, sans-serif; font: -apple-system-body; }
body {
  margin: ${spacing.gutter}px ${spacing.gutter}px ${bottomInset + spacing.large}px;
  background: ${colors.background};
  color: ${colors.text};
  line-height: 1.5;
  overflow-wrap: break-word;
}
body > :first-child { margin-top: 0; }
h1, h2, h3, h4, h5, h6 { margin: 1.5em 0 0.4em; font-size: 1em; line-height: 1.25; }
h1, h2 { font-size: 1.2em; }
p, ul, ol, pre, table, blockquote { margin: 0 0 1em; }
ul, ol { padding-left: 1.5em; }
li { margin: 0.5em 0; }
li::marker, a { color: ${colors.accentText}; font-weight: 600; }
hr { border: 0; border-top: ${hairline}; }
blockquote { padding-left: ${spacing.medium}px; border-left: 3px solid ${colors.accent}; }
code, pre { border-radius: ${spacing.tight}px; background: ${colors.surfaceInset}; }
pre { padding: ${spacing.medium}px; overflow-x: auto; }
table {
  display: block;
  box-sizing: border-box;
  width: fit-content;
  max-width: 100%;
  overflow-x: auto;
  border: ${hairline};
  border-radius: ${radius.input}px;
  border-spacing: 0;
  background: ${colors.surface};
  font-size: 0.9em;
  line-height: 1.35;
}
th, td { padding: 10px ${spacing.medium}px; text-align: left; vertical-align: top; }
th { color: ${colors.textSubtle}; font-size: 0.85em; letter-spacing: 0.06em; text-transform: uppercase; }
td { border-top: ${hairline}; }
`;
}
