{{define "title"}}{{if .Code}}{{.T "join.title"}}{{else}}{{.T "join.invalidTitle"}}{{end}}{{end}}

{{define "main"}}
<main class="centered">
  <section class="card state">
    {{template "icon" "tag"}}
    <h1>{{template "title" .}}</h1>
    {{if .Code}}
    <p>{{.T "join.introduction"}}</p>
    <a class="button primary" href="tagtill://join?code={{.Code}}">{{.T "join.openApp"}}</a>
    <p>{{.T "join.codeHint"}}</p>
    <code>{{.Code}}</code>
    {{else}}
    <p>{{.T "join.invalidHint"}}</p>
    {{end}}
  </section>
</main>
{{end}}
