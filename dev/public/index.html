<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Scan Browser preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }

      /* A phone draws no focus ring around a text input. */
      input,
      textarea {
        outline: none;
      }

      /* react-native-web draws its own switch. These rules give it the shape of the iOS one. */
      div:has(> input[role='switch']) {
        width: 51px !important;
        height: 31px !important;
      }
      div:has(> input[role='switch']) > :nth-child(1) {
        height: 100% !important;
        border-radius: 16px !important;
      }
      div:has(> input[role='switch']) > :nth-child(2) {
        width: 27px !important;
        height: 27px !important;
        margin: 2px !important;
        left: 0 !important;
        background: #fff !important;
      }
      div:has(> input[role='switch']:checked) > :nth-child(2) {
        left: 20px !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
