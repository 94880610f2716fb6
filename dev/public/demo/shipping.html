<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Shipping · Demo warehouse</title>
    <link rel="stylesheet" href="/demo/site.css" />
    <script src="/demo/site.js" defer></script>
  </head>
  <body>
    <header>
      <img src="/demo/logo.svg" alt="" width="20" height="20" />
      Demo warehouse
      <span>Bench 2</span>
    </header>
    <nav>
      <a href="/demo/receiving.html">Receiving</a>
      <a href="/demo/shipping.html" aria-current="page">Shipping</a>
      <a href="/demo/access.html">Access desk</a>
    </nav>
    <main>
      <hgroup>
        <h1>Shipping</h1>
        <p>Pickup at 16:30 · Ground</p>
      </hgroup>
      <form id="shipping" autocomplete="off">
        <div>
          <label for="tracking">Tracking number</label
          ><input id="tracking" name="tracking" required />
        </div>
        <div class="pair">
          <div>
            <label for="weight">Weight (kg)</label
            ><input id="weight" name="weight" inputmode="decimal" required />
          </div>
          <div><label for="length">Length</label><input id="length" name="length" /></div>
        </div>
        <button>Add parcel</button>
      </form>
      <table>
        <caption>
          Ready for pickup
        </caption>
        <tbody>
          <tr>
            <td>JD014600003828590133</td>
            <td>4.20 kg</td>
          </tr>
          <tr>
            <td>JD014600003828590126</td>
            <td>12.85 kg</td>
          </tr>
        </tbody>
      </table>
    </main>
  </body>
</html>
