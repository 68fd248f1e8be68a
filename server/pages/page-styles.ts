/** The app's color tokens and measurements. Helmet's default policy allows inline styles and no inline scripts. */
export const PAGE_STYLES = `
  :root {
    color-scheme: light dark;
    --background: #FFFFFF; --hero: #E7E3FF; --card: #F8F8FC; --border: #E5E7EB;
    --text: #0F0F14; --secondary: #5F6675; --brand: #4F46E5; --error: #B91C1C;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #0F0F14; --hero: #231F55; --card: #1A1A24; --border: #2D2D3D;
      --text: #F0F0FF; --secondary: #9CA3AF; --brand: #A5B4FC; --error: #F87171;
    }
  }
  * { box-sizing: border-box; }
  html { background: var(--background) linear-gradient(var(--hero), var(--background)) top / 100% 16rem no-repeat; }
  body {
    max-width: 42rem; margin: 0 auto; padding: 1.5rem 1.25rem 2rem;
    color: var(--text); font: 1rem/1.55 Inter, -apple-system, "Segoe UI", Roboto, Arial, sans-serif; overflow-wrap: break-word;
  }
  header { color: var(--brand); font-size: 1.25rem; font-weight: 800; letter-spacing: -0.02em; }
  h1 { margin: 2rem 0 0.75rem; font-size: 1.875rem; font-weight: 800; line-height: 1.25; letter-spacing: -0.02em; }
  h2 { margin: 2rem 0 0.5rem; font-size: 1.25rem; font-weight: 800; line-height: 1.3; letter-spacing: -0.015em; }
  p, li { margin: 0.5rem 0; color: var(--secondary); }
  ul { margin: 0; padding-left: 1.25rem; }
  li::marker { color: var(--brand); }
  strong { color: var(--text); font-weight: 600; }
  a { color: var(--brand); font-weight: 600; }
  .card { margin: 1.25rem 0; padding: 0.75rem 1.25rem; border: 1px solid var(--border); border-radius: 20px; background: var(--card); }
  form { display: grid; gap: 0.5rem; margin-top: 1.25rem; }
  label { font-weight: 600; }
  input, button { width: 100%; min-height: 52px; padding: 0 1rem; font: inherit; }
  input { border: 2px solid var(--border); border-radius: 14px; background: var(--card); color: inherit; }
  input:focus { border-color: var(--brand); outline: 1px solid transparent; }
  #code { font-size: 1.5rem; font-weight: 700; letter-spacing: 0.3em; text-align: center; }
  button { margin-top: 0.5rem; border: 0; border-radius: 16px; background: #4F46E5; color: #FFFFFF; font-weight: 700; cursor: pointer; }
  button:active { opacity: 0.8; }
  button.destructive { background: #DC2626; }
  [role="alert"] { margin: 0; color: var(--error); }
  footer { margin-top: 3rem; padding-top: 0.5rem; border-top: 1px solid var(--border); font-size: 0.875rem; }
  nav { display: flex; flex-wrap: wrap; column-gap: 1.5rem; }
  nav a { line-height: 44px; text-decoration: none; }
`;
