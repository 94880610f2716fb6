<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Access desk · Demo warehouse</title>
    <link rel="stylesheet" href="/demo/site.css" />
    <script src="/demo/site.js" defer></script>
  </head>
  <body>
    <header>
      <img src="/demo/logo.svg" alt="" width="20" height="20" />
      Demo warehouse
      <span>Gate A</span>
    </header>
    <nav>
      <a href="/demo/receiving.html">Receiving</a>
      <a href="/demo/shipping.html">Shipping</a>
      <a href="/demo/access.html" aria-current="page">Access desk</a>
    </nav>
    <main>
      <hgroup>
        <h1>Access desk</h1>
        <p>Day shift · 06:00 to 14:00</p>
      </hgroup>
      <form id="access" autocomplete="off">
        <div><label for="badge">Badge</label><input id="badge" name="badge" required /></div>
        <button>Check in</button>
      </form>
      <table>
        <caption>
          Recent entries
        </caption>
        <tbody>
          <tr>
            <td>Shift lead</td>
            <td>Admitted</td>
          </tr>
          <tr>
            <td>Carrier, trailer 14</td>
            <td>Admitted</td>
          </tr>
        </tbody>
      </table>
    </main>
  </body>
</html>
