<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Flyover</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/phone.css" />
  </head>
  <body>
    <main id="phone">
      <iframe src="/" title="Flyover" allow="autoplay; clipboard-write"></iframe>
      <div id="home-screen">
        <div class="home-screen" role="status">Building the app. The first time can take a minute.</div>
      </div>
    </main>
    <aside id="panel" aria-label="The rest of the phone"></aside>
  </body>
</html>
