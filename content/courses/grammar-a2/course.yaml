track: grammar
level: A2
title: Yesterday and tomorrow
description: Past stories, comparisons and plans
cover: course-grammar-a2
order: 2
lessons: [the-ring-and-the-carrot, the-two-barbers, the-surprise-party]
