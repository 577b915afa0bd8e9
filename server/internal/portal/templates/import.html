{{define "title"}}{{.T "import.title"}}{{end}}

{{define "main"}}
<main class="narrow">
  {{template "subpage-header" .}}
  {{if .EncodedContent}}
  {{template "preview" .}}
  {{else if and .EntryRefusal (not .Values)}}
  {{template "info-banner" (.DescribeError .EntryRefusal)}}
  {{else}}
  {{if .Preview}}{{template "invalid-rows" .}}{{end}}
  {{template "source-form" .}}
  {{end}}
</main>
{{end}}

{{define "source-form"}}
<form class="card" method="post" action="{{.HomePath}}/import" enctype="multipart/form-data">
  {{template "error-banner" .FormError}}
  <p>{{.T "import.introduction"}} <a href="{{.HomePath}}/import/template">{{.T "import.template"}}</a></p>
  <div class="field">
    {{template "label" (.GetField "file")}}
    <input id="file" name="file" type="file" accept=".csv,.tsv,.txt,.xlsx,text/*">
  </div>
  {{with .GetField "rows"}}
  <div class="field">
    {{template "label" .}}
    <textarea id="rows" name="rows" rows="6" spellcheck="false" placeholder="{{$.T "import.example"}}"
      {{- if .Error}} aria-invalid="true" aria-describedby="rows-error"{{end}}>
{{.Value}}</textarea>
    {{template "field-error" .}}
  </div>
  {{end}}
  <label class="choice">
    <input type="checkbox" name="keepDuplicates"{{if .Values.Has "keepDuplicates"}} checked{{end}}>
    {{.T "import.keepDuplicates"}}
  </label>
  <button class="button primary">{{.T "import.check"}}</button>
</form>
{{end}}

{{define "invalid-rows"}}
<section class="card">
  {{template "error-banner" (.TranslatePlural "portal.import.errorCount" .Preview.ErrorCount nil)}}
  <ul class="rows">
    {{range .Preview.Rows}}
    <li class="row">
      <span class="row-text">
        <strong>{{$.T "import.row" "Number" .RowNumber}}{{with .Item.Description}}: {{printf "%.60s" .}}{{end}}</strong>
        <span class="field-error">{{$.DescribeRowError .}}</span>
      </span>
    </li>
    {{end}}
  </ul>
  {{if gt .Preview.ErrorCount (len .Preview.Rows)}}<p class="hint">{{.T "import.truncated" "Count" (len .Preview.Rows)}}</p>{{end}}
</section>
{{end}}

{{define "preview"}}
{{$keepsDuplicates := .Values.Has "keepDuplicates"}}
<form class="card" method="post" action="{{.HomePath}}/import">
  <input type="hidden" name="formId" value="{{.FormID}}">
  <input type="hidden" name="content" value="{{.EncodedContent}}">
  {{if $keepsDuplicates}}<input type="hidden" name="keepDuplicates" value="on">{{end}}
  {{if .NewItemCount}}<p>{{.T "import.previewText"}}</p>{{else}}{{template "info-banner" (.T "import.nothingNew")}}{{end}}
  {{with .Preview.IgnoredColumns}}
  <p class="hint">{{$.T "import.ignoredColumns"}} {{range $index, $title := .}}{{if $index}}, {{end}}{{$title}}{{end}}</p>
  {{end}}
  <ul class="rows">
    {{range .Preview.Rows}}
    <li class="row">
      <span class="tile">{{or .ItemNo "–"}}</span>
      <span class="row-text">
        <strong>{{.Item.Description}}</strong>
        {{with .Item.Size}}<small>{{$.T "overview.size" "Size" .}}</small>{{end}}
      </span>
      <span class="row-end">
        <strong class="amount">{{$.FormatAmount .Item.PriceCents}}</strong>
        {{if .IsDuplicate}}<span class="badge warning">{{if $keepsDuplicates}}{{$.T "import.duplicate"}}{{else}}{{$.T "import.skipped"}}{{end}}</span>{{end}}
      </span>
    </li>
    {{end}}
  </ul>
  <div class="sticky-actions">
    {{if .NewItemCount}}<button class="button primary">{{.TranslatePlural "portal.import.confirm" .NewItemCount nil}}</button>{{end}}
    <a class="button" href="{{.HomePath}}/import">{{.T "import.restart"}}</a>
  </div>
</form>
{{end}}
