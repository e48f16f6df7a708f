import { Markup } from '../http/html';

export const SIGN_IN_STYLE = new Markup(`<style>
* { box-sizing: border-box; margin: 0 }
body { min-height: 100vh; display: grid; background: #F5F6F8; color: #111827;
  font: 1rem/1.45 system-ui, -apple-system, "Segoe UI", Roboto, sans-serif }
main { display: grid; grid-template-rows: auto 1fr; background: #0F4A2F }
header { position: relative; overflow: hidden; padding: 24px 24px 28px; color: #FFF }
header svg { position: absolute; right: 0; bottom: 0; width: 210px }
header p { position: relative }
.brand { font-size: 1.625rem; font-weight: 800; letter-spacing: -.02em }
.promise { max-width: 11em; margin-top: 2px; color: #B7D3C6; font-size: .9375rem }
section { min-width: 0; padding: 24px; border-radius: 24px 24px 0 0; background: #FFF }
nav { display: flex; padding: 3px; border-radius: 14px; background: #EDEFF2 }
nav a { flex: 1; display: grid; place-items: center; min-height: 48px; border-radius: 11px; color: #4B5563;
  font-weight: 700; text-align: center; text-decoration: none }
nav a[aria-current] { background: #FFF; color: #0F4A2F; box-shadow: 0 1px 4px #0F172A1F }
h1 { margin-top: 20px; font-size: 1.375rem; font-weight: 800; letter-spacing: -.01em }
h1:first-child { margin: 0 0 8px }
label { display: block; margin: 16px 0 6px; font-size: .875rem; font-weight: 600 }
input { width: 100%; min-height: 54px; padding: 0 16px; border: 1.5px solid #8A93A1; border-radius: 14px;
  background: #F8FAFC; color: inherit; font: inherit; font-size: 1.0625rem }
input[aria-invalid=true] { border-color: #B91C1C }
:focus-visible { outline: 3px solid #0F4A2F; outline-offset: 2px }
input:focus-visible { outline-offset: -1px; outline-width: 2px }
.hint, .error { margin-top: 6px; color: #4B5563; font-size: .875rem }
.error { color: #B91C1C; font-weight: 600 }
.notice { margin-top: 14px; padding: 12px 16px; border-radius: 12px; background: #FEE2E2; color: #B91C1C;
  font-size: .9375rem; font-weight: 600 }
button { width: 100%; min-height: 54px; margin-top: 24px; border: 0; border-radius: 14px; background: #0F4A2F;
  color: #FFF; font: inherit; font-size: 1.0625rem; font-weight: 700; cursor: pointer }
button:hover, button:active { background: #0A3320 }
details { margin-top: 8px; color: #4B5563; font-size: .875rem }
summary { padding: 14px 0; color: #0F4A2F; font-weight: 700; text-align: center; cursor: pointer; list-style: none }
summary::-webkit-details-marker { display: none }
.footnote { margin-top: 16px; text-align: center }
@media (min-width: 760px) {
  body { place-items: center; padding: 24px }
  main { grid-template: auto / 320px 400px; overflow: hidden; border-radius: 24px; box-shadow: 0 12px 40px #0F172A1F }
  header { padding: 36px 32px }
  header svg { width: 100% }
  section { padding: 32px; border-radius: 0 }
}
</style>`);
