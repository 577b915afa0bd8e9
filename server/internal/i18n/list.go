package i18n

// TranslateAll renders the message prefix+name for each of names, as for the titles of columns.
func (t Translator) TranslateAll(prefix string, names []string) []string {
	texts := make([]string, len(names))
	for index, name := range names {
		texts[index] = t.Translate(prefix+name, nil)
	}
	return texts
}
