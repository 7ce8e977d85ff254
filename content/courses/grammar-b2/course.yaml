track: grammar
level: B2
title: What really happened
description: Regrets, passives and clever guesses
cover: course-grammar-b2
order: 4
lessons: [if-i-had-caught-that-train, the-statue-has-been-stolen, who-ate-the-birthday-cake]
