{{define "title"}}{{.T "signUp.title"}}{{end}}

{{define "main"}}
<main>
  <header>
    <p class="overline">{{template "title" .}}</p>
    {{template "bazaar-heading" .}}
  </header>
  <div class="columns">
    <div class="stack">
      {{if .RefusalReason}}
      {{template "admission-refusal" .}}
      {{template "link-form" .}}
      {{else if .IsSent}}
      <section class="card state" role="status">
        {{template "icon" "mail"}}
        <h2>{{.T "signUp.sentTitle"}}</h2>
        <p>{{.T "signUp.sentText"}}</p>
        <a class="button" href="{{.HomePath}}">{{.T "signUp.retry"}}</a>
      </section>
      {{else}}
      {{template "sign-up-form" .}}
      {{end}}
    </div>
    <aside class="stack">{{template "terms" .}}</aside>
  </div>
</main>
{{end}}

{{define "email-field"}}
<div class="field">
  {{template "label" .}}
  <input {{template "attributes" .}} type="email" required autocomplete="email">
  {{template "field-error" .}}
</div>
{{end}}

{{define "sign-up-form"}}
<form class="card" method="post" action="{{.HomePath}}">
  <h2>{{template "icon" "user"}}{{.T "signUp.formTitle"}}</h2>
  <p class="secondary">{{.T "signUp.introduction"}}</p>
  {{template "error-banner" .FormError}}
  <input type="hidden" name="formId" value="{{.FormID}}">
  {{with .GetField "name"}}
  <div class="field">
    {{template "label" .}}
    <input {{template "attributes" .}} required autocomplete="name" autocapitalize="words">
    {{template "field-error" .}}
  </div>
  {{end}}
  {{template "email-field" (.GetField "email")}}
  {{with .GetField "phone"}}
  <div class="field">
    {{template "label" .}}
    <input {{template "attributes" .}} type="tel" autocomplete="tel">
    {{template "field-error" .}}
  </div>
  {{end}}
  <button class="button primary">{{.T "signUp.submit"}}</button>
  <p class="hint">{{.T "signUp.hint"}}</p>
</form>
{{end}}

{{define "link-form"}}
<form class="card" method="post" action="{{.HomePath}}">
  <h2>{{template "icon" "mail"}}{{.T "signUp.linkTitle"}}</h2>
  {{if .IsSent}}{{template "success-banner" (.T "signUp.linkSent")}}{{end}}
  {{template "error-banner" .FormError}}
  <input type="hidden" name="formId" value="{{.FormID}}">
  {{template "email-field" (.GetField "email")}}
  <button class="button">{{.T "signUp.linkSubmit"}}</button>
</form>
{{end}}
