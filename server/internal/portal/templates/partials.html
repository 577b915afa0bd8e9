{{/* These three take a Field. */}}
{{define "label"}}<label for="{{.Name}}">{{.Label}}</label>{{end}}

{{define "attributes" -}}
id="{{.Name}}" name="{{.Name}}" value="{{.Value}}"
{{- if .MaxLength}} maxlength="{{.MaxLength}}"{{end}}
{{- if .Error}} autofocus aria-invalid="true" aria-describedby="{{.Name}}-error"{{end}}
{{- end}}

{{define "field-error"}}{{if .Error}}<p class="field-error" id="{{.Name}}-error">{{.Error}}</p>{{end}}{{end}}

{{/* The banners take their text, and render nothing for an empty one. */}}
{{define "error-banner"}}{{if .}}<p class="banner error" role="alert">{{template "icon" "alert"}}{{.}}</p>{{end}}{{end}}
{{define "info-banner"}}{{if .}}<p class="banner info">{{template "icon" "info"}}{{.}}</p>{{end}}{{end}}
{{define "success-banner"}}{{if .}}<p class="banner success" role="status">{{template "icon" "check"}}{{.}}</p>{{end}}{{end}}

{{/* The others take the view. */}}
{{define "subpage-header"}}
<header>
  <a class="back" href="{{.HomePath}}">{{template "icon" "back"}}{{.T "overview.title"}}</a>
  <h1>{{template "title" .}}</h1>
</header>
{{end}}

{{define "bazaar-heading"}}
<h1>{{.Bazaar.Name}}</h1>
<p class="secondary">{{.FormatSaleTimes}}</p>
{{end}}

{{define "item-fields"}}
{{with .GetField "description"}}
<div class="field wide">
  {{template "label" .}}
  <input {{template "attributes" .}} required autocomplete="off" placeholder="{{$.T "field.descriptionExample"}}">
  {{template "field-error" .}}
</div>
{{end}}
{{with .GetField "size"}}
<div class="field">
  {{template "label" .}}
  <input {{template "attributes" .}} autocomplete="off">
  {{template "field-error" .}}
</div>
{{end}}
{{with .GetField "price"}}
<div class="field">
  <label for="price">{{.Label}} ({{$.Bazaar.Currency}})</label>
  <input {{template "attributes" .}} required inputmode="decimal" autocomplete="off">
  {{template "field-error" .}}
</div>
{{end}}
{{end}}

{{define "terms"}}
<section class="card">
  <h2>{{template "icon" "calendar"}}{{.T "terms.title"}}</h2>
  <dl class="terms">
    {{range .Terms}}<div><dt>{{.Label}}</dt> <dd>{{.Value}}</dd></div>{{end}}
  </dl>
</section>
{{if .Bazaar.VendorNotes}}
<section class="card">
  <h2>{{template "icon" "note"}}{{.T "terms.notes"}}</h2>
  <p class="notes">{{.Bazaar.VendorNotes}}</p>
</section>
{{end}}
{{end}}

{{define "admission-refusal"}}
<section class="card state">
  {{template "icon" "info"}}
  <h2>{{.T (print "signUp." .RefusalReason "Title")}}</h2>
  <p>{{.T (print "signUp." .RefusalReason "Text")}}</p>
</section>
{{end}}
