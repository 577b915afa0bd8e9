{{define "title"}}{{.T "item.title" "Code" .Item.Code}}{{end}}

{{define "main"}}
<main class="narrow">
  {{template "subpage-header" .}}
  <form class="card" method="post" action="{{.HomePath}}/items/{{.Item.ID}}">
    {{if .FormError}}
    {{template "error-banner" .FormError}}
    {{else if .ChangeRefusal}}
    {{template "info-banner" (.DescribeError .ChangeRefusal)}}
    {{else if eq .Item.Status "labeled"}}
    {{template "info-banner" (.T "item.labeledHint")}}
    {{end}}
    <fieldset class="fields"{{if .ChangeRefusal}} disabled{{end}}>{{template "item-fields" .}}</fieldset>
    {{if not .ChangeRefusal}}<button class="button primary">{{.T "item.save"}}</button>{{end}}
  </form>
  {{if not .ChangeRefusal}}
  <details class="card">
    <summary class="destructive">{{template "icon" "trash"}}{{.T "item.delete"}}</summary>
    <form class="stack" method="post" action="{{.HomePath}}/items/{{.Item.ID}}">
      <input type="hidden" name="delete" value="true">
      <p>{{.T "item.deleteQuestion" "Description" .Item.Description "Code" .Item.Code}}</p>
      <button class="button error">{{.T "item.deleteConfirmation"}}</button>
    </form>
  </details>
  {{end}}
</main>
{{end}}
