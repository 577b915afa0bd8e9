{{define "title"}}{{.T "signUp.title"}}{{end}}

{{define "main"}}
<main>
  <header>
    <p class="overline">{{template "title" .}}</p>
    {{template "bazaar-heading" .}}
  </header>
  <div class="columns">
    {{if .RefusalReason}}
    {{template "admission-refusal" .}}
    {{else if .HasVendor}}
    <form class="card state" method="post" action="{{.HomePath}}">
      {{template "icon" "check"}}
      <h2>{{.T "confirmation.doneTitle"}}</h2>
      <button class="button primary">{{.T "confirmation.open"}}</button>
    </form>
    {{else}}
    <form class="card" method="post" action="{{.HomePath}}">
      <h2>{{template "icon" "user"}}{{.T "confirmation.title"}}</h2>
      <p class="secondary">{{.T "confirmation.introduction"}}</p>
      {{template "error-banner" .FormError}}
      <dl class="terms">
        <div><dt>{{.T "field.nameLabel"}}</dt> <dd>{{.SignUp.Name}}</dd></div>
        <div><dt>{{.T "field.emailLabel"}}</dt> <dd>{{.SignUp.Email}}</dd></div>
        {{with .SignUp.Phone}}<div><dt>{{$.T "confirmation.phone"}}</dt> <dd>{{.}}</dd></div>{{end}}
      </dl>
      <button class="button primary">{{.T "confirmation.submit"}}</button>
    </form>
    {{end}}
    <aside class="stack">{{template "terms" .}}</aside>
  </div>
</main>
{{end}}
