{{define "title"}}{{.T "labels.title"}}{{end}}

{{define "main"}}
<main class="narrow">
  {{template "subpage-header" .}}
  {{if .Items}}
  <form class="stack" method="post" action="{{.HomePath}}/labels">
    {{template "error-banner" .FormError}}
    {{template "selection" .}}
    {{template "sheet" .}}
    {{template "info-banner" (.T "labels.scaleHint")}}
    <button class="button primary">{{template "icon" "download"}}{{.T "labels.download"}}</button>
  </form>
  {{else}}
  <section class="card state">
    {{template "icon" "printer"}}
    <h2>{{.T "labels.emptyTitle"}}</h2>
    <p>{{.T "labels.emptyText"}}</p>
    <a class="button" href="{{.HomePath}}">{{.T "overview.title"}}</a>
  </section>
  {{end}}
</main>
{{end}}

{{define "selection"}}
{{$isSelection := eq (.Values.Get "scope") "selected"}}
<section class="card">
  <h2 id="scope-title">{{template "icon" "tag"}}{{.T "labels.scopeTitle"}}</h2>
  <div role="radiogroup" aria-labelledby="scope-title">
    <label class="choice">
      <input id="scope-all" type="radio" name="scope" value="all"{{if not $isSelection}} checked{{end}}>
      {{.T "labels.allItems" "Count" (len .Items)}}
    </label>
    <label class="choice">
      <input type="radio" name="scope" value="selected"{{if $isSelection}} checked{{end}}>
      {{.T "labels.selectedItems"}}
    </label>
  </div>
  <ul class="rows scrolling selection">
    {{range .Items}}
    <li>
      <label class="row choice">
        <input type="checkbox" name="itemId" value="{{.ID}}"{{if $.IsSelected .}} checked{{end}}>
        <span class="row-text"><strong>{{.Description}}</strong> <small>{{.Code}} · {{$.FormatAmount .PriceCents}}</small></span>
        {{if eq .Status "registered"}}<span class="badge unlabeled">{{$.T "status.unlabeled"}}</span>{{end}}
      </label>
    </li>
    {{end}}
  </ul>
</section>
{{end}}

{{define "sheet"}}
{{$offsetX := .GetField "offsetX"}}
{{$offsetY := .GetField "offsetY"}}
<section class="card">
  <h2>{{template "icon" "printer"}}{{.T "labels.sheetTitle"}}</h2>
  {{with $field := .GetField "layoutId"}}
  <div class="field">
    {{template "label" .}}
    <select id="layoutId" name="layoutId">
      {{range $.Layouts}}<option value="{{.ID}}"{{if eq .ID $field.Value}} selected{{end}}>{{$.DescribeLayout .}}</option>{{end}}
    </select>
  </div>
  {{end}}
  {{with .GetField "startPosition"}}
  <div class="field">
    {{template "label" .}}
    <input {{template "attributes" .}} type="number" inputmode="numeric" min="1">
    {{template "field-error" .}}
    <p class="hint">{{$.T "labels.startHint"}}</p>
  </div>
  {{end}}
  <label class="choice">
    <input type="checkbox" name="showCutLines"{{if .Values.Has "showCutLines"}} checked{{end}}>
    {{.T "labels.cutLines"}}
  </label>
  <details{{if or $offsetX.Value $offsetY.Value}} open{{end}}>
    <summary class="expander">{{template "icon" "next"}}{{.T "labels.offsetTitle"}}</summary>
    <div class="fields">
      {{template "offset-field" $offsetX}}
      {{template "offset-field" $offsetY}}
      <p class="hint wide">{{.T "labels.offsetHint"}}</p>
    </div>
  </details>
</section>
{{end}}

{{define "offset-field"}}
<div class="field">
  {{template "label" .}}
  <input {{template "attributes" .}} type="number" step="0.1" placeholder="0">
  {{template "field-error" .}}
</div>
{{end}}
