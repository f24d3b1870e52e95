// What the three designs have in common. The resume arrives as JSON, so none of its text is ever read as markup.

// Boxes keep each way of contact on one line. A separator would dangle at a line's end, so space parts them.
#let contacts(sheet, gap) = {
  sheet.contacts.map(it => box(if it.link == none { it.text } else { link(it.link, it.text) })).join([ #h(gap, weak: true) ])
}

// A box stands on its bottom edge, which has to be the baseline for its text to line up with the rest.
#let inline(width: auto, body) = box(width: width, text(bottom-edge: "baseline", body))

// The dates end an entry's title. The word joiner takes the filling space along if they need a line of their own.
#let with-dates(head, dates) = [#head #box()#h(1fr)#sym.wj#inline(h(1em) + dates)]

// Hanging paragraphs look like Typst's own list, which takes three times as long to set.
#let points(entry, marker, gap) = {
  set par(hanging-indent: 1em, spacing: gap)
  let lead = inline(width: 1em, marker)
  for point in entry.points { par(lead + point) }
}

// Letter-spacing suits capitals, and would tear joined scripts apart.
#let tracking(sheet, amount) = if sheet.hasCapitals { amount } else { 0em }

// A word wider than the column would run off the page. An empty box is a place to break that adds no character.
#let breaking-long-words(body) = {
  show regex("[\S--\p{Han}--\p{Hiragana}--\p{Katakana}--\p{Thai}--\p{Lao}--\p{Khmer}--\p{Myanmar}]{16,}"): word => {
    context if measure(word).width < 300pt { word } else { word.text.clusters().chunks(3).map(array.join).join(box()) }
  }
  body
}

#let page-of(sheet, size: none, leading: none, ink: none, margin: none, body) = {
  set document(title: sheet.title)
  set page(paper: sheet.paper, margin: margin)
  set text(
    font: sheet.fonts,
    fallback: false,
    size: size,
    fill: ink,
    lang: sheet.language,
    region: sheet.region,
    dir: if sheet.rightToLeft { rtl } else { ltr },
    // Fixed edges keep lines evenly spaced where fonts mix.
    top-edge: 0.72em + sheet.extraLeading * 0.5em,
    bottom-edge: sheet.extraLeading * -0.5em,
    // Hiring software searches for whole words, and may not undo a hyphen or a ligature.
    hyphenate: false,
    ligatures: not sheet.hasCapitals,
  )
  set par(leading: leading, spacing: leading + 0.4em, linebreaks: "simple")
  if sheet.hasLongWords { breaking-long-words(body) } else { body }
}
