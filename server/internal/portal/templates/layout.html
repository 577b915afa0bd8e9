<!doctype html>
<html lang="{{.Language}}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <meta name="format-detection" content="telephone=no">
    <title>{{template "title" .}} · {{or .Bazaar.Name "Tagtill"}}</title>
    <link rel="icon" href="{{.BuildAssetURL "icon.svg"}}">
    <link rel="stylesheet" href="{{.BuildAssetURL "portal.css"}}">
  </head>
  <body>
    {{template "main" .}}
    <footer>{{template "icon" "tag"}} Tagtill</footer>
  </body>
</html>
