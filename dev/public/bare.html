<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Bare page</title>
    <link rel="icon" href="data:," />
    <style>
      main {
        display: grid;
        grid-template-columns: repeat(3, 1fr);
        gap: 10px;
      }
      button {
        height: 180px;
      }
    </style>
  </head>
  <body>
    <main></main>
    <script>
      const CATEGORIES = 'Feelings Needs Actions Social Food Body Routine People Places'.split(' ');
      const CARDS = 'Back Help Water Toilet Hurt Hungry Quiet Break Hug'.split(' ');
      window.spokenTexts = [];

      function showButtons(labels, onClick) {
        const buttons = labels.map((label) => {
          const button = document.createElement('button');
          button.textContent = label;
          button.ariaLabel = label;
          button.onclick = () => onClick(label);
          return button;
        });
        document.querySelector('main').replaceChildren(...buttons);
      }

      function showHome() {
        showButtons(CATEGORIES, () =>
          showButtons(CARDS, (label) => (label === 'Back' ? showHome() : spokenTexts.push(label))),
        );
      }

      showHome();
    </script>
  </body>
</html>
