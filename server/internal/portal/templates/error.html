{{define "title"}}{{.T (print "errorPage." .Reason "Title")}}{{end}}

{{define "main"}}
<main class="centered">
  <section class="card state">
    {{template "icon" "alert"}}
    <h1>{{template "title" .}}</h1>
    <p>{{or .FormError (.T (print "errorPage." .Reason "Text"))}}</p>
    {{if .HomePath}}<a class="button" href="{{.HomePath}}">{{.T "errorPage.home"}}</a>{{end}}
  </section>
</main>
{{end}}
