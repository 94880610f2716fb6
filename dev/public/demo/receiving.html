<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Receiving · Demo warehouse</title>
    <link rel="stylesheet" href="/demo/site.css" />
    <script src="/demo/site.js" defer></script>
  </head>
  <body>
    <header>
      <img src="/demo/logo.svg" alt="" width="20" height="20" />
      Demo warehouse
      <span>Dock 3</span>
    </header>
    <nav>
      <a href="/demo/receiving.html" aria-current="page">Receiving</a>
      <a href="/demo/shipping.html">Shipping</a>
      <a href="/demo/access.html">Access desk</a>
    </nav>
    <main>
      <hgroup>
        <h1>Receiving</h1>
        <p>PO-20418 · 3 of 8 lines</p>
      </hgroup>
      <form id="receiving" autocomplete="off">
        <div><label for="sku">SKU</label><input id="sku" name="sku" required /></div>
        <div>
          <label for="qty">Quantity</label><input id="qty" name="qty" inputmode="numeric" />
        </div>
        <button>Add line</button>
      </form>
      <table>
        <caption>
          Received
        </caption>
        <tbody>
          <tr>
            <td>Hex bolt M8 × 40</td>
            <td>200</td>
          </tr>
          <tr>
            <td>Bearing 6204-2RS</td>
            <td>24</td>
          </tr>
          <tr>
            <td>Cable tie 300 mm</td>
            <td>500</td>
          </tr>
        </tbody>
      </table>
    </main>
  </body>
</html>
