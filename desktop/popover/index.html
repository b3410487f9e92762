<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!-- The hash is that of the empty <style> element which react-native-web fills through CSSOM. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'self'; style-src 'self' 'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='; font-src 'self'; base-uri 'none'; form-action 'none'"
    />
    <title>Jotbell</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
